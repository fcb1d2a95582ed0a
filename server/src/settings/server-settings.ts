import type { RateLimits } from "../rate-limits/rate-limits";

/** Where TLS ends: in this process, at a proxy in front of it, or nowhere. */
export type Transport =
  | { readonly kind: "tls"; readonly cert: Buffer; readonly key: Buffer }
  | { readonly kind: "proxy"; readonly hopCount: number }
  | { readonly kind: "plain" };

export interface ServerSettings {
  readonly host: string;
  /** 0 picks a free port. */
  readonly port: number;
  readonly transport: Transport;
  /** The origin in links. Defaults to the address that the server listens on. */
  readonly publicUrl?: string;
  readonly appSecret: string;
  readonly rateLimits: RateLimits;
  /** The built browser app. Without it, only the API is served. */
  readonly webDirectory?: string;
}
