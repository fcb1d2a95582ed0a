import path from "node:path";
import HtmlWebpackPlugin from "html-webpack-plugin";
import MiniCssExtractPlugin from "mini-css-extract-plugin";
import webpack from "webpack";

/**
 * The configuration shared by the production build and the dev entries.
 *
 * @param {{ entry: string, mode: "development" | "production" }} options
 * @returns {import("webpack").Configuration}
 */
export function createWebpackConfig({ entry, mode }) {
  return {
    mode,
    entry,
    context: import.meta.dirname,
    output: {
      path: path.join(import.meta.dirname, "dist"),
      publicPath: "/app/",
      filename: "assets/[name].[contenthash].js",
      assetModuleFilename: "assets/[name].[contenthash][ext]",
    },
    resolve: {
      alias: { "react-native$": "react-native-web" },
      // Libraries ship their browser code as .web.js.
      extensions: [".tsx", ".ts", ".web.js", ".js"],
    },
    module: {
      rules: [
        {
          test: /\.tsx?$/,
          loader: "swc-loader",
          options: {
            jsc: {
              target: "es2022",
              transform: { react: { runtime: "automatic" } },
            },
          },
        },
        // React Navigation's ES modules omit file extensions and call require().
        {
          test: /@react-navigation.*\.js$/,
          type: "javascript/auto",
          resolve: { fullySpecified: false },
        },
        { test: /\.css$/, use: [MiniCssExtractPlugin.loader, "css-loader"] },
        { test: /\.(png|svg|woff2)$/, type: "asset/resource" },
      ],
    },
    plugins: [
      new HtmlWebpackPlugin({ template: "web/index.ejs" }),
      new MiniCssExtractPlugin({ filename: "assets/[name].[contenthash].css" }),
      new webpack.DefinePlugin({ __DEV__: mode === "development" }),
    ],
    performance: false,
    stats: "minimal",
  };
}
