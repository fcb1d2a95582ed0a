import CompressionPlugin from "compression-webpack-plugin";
import TerserPlugin from "terser-webpack-plugin";
import { createServiceWorkerPlugin } from "./web/service-worker-plugin.js";
import { createWebpackConfig } from "./webpack.base.js";

const COMPRESSIBLE_FILES = /\.(js|css|html|svg)$/;

const config = createWebpackConfig({
  entry: "./web/index.tsx",
  mode: "production",
});

export default {
  ...config,
  output: { ...config.output, clean: true },
  optimization: {
    minimizer: [new TerserPlugin({ minimizer: TerserPlugin.swcMinify })],
  },
  plugins: [
    ...config.plugins,
    createServiceWorkerPlugin(),
    new CompressionPlugin({ test: COMPRESSIBLE_FILES }),
    new CompressionPlugin({
      test: COMPRESSIBLE_FILES,
      algorithm: "brotliCompress",
    }),
  ],
};
