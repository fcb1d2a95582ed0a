import type { Product } from "@solewright/domain";

interface ProductPaths {
  readonly outline: string;
  readonly detail: string;
  readonly transform?: string;
}

/** Drawn in a 96 by 96 view box. */
export const PRODUCT_PATHS: Readonly<Record<Product, ProductPaths>> = {
  insole: {
    outline:
      "M51 6C61 6 66 18 65 31C64 42 58 48 58 58C58 66 60 71 59 78C58 86 53 90 47 90C40 90 36 85 36 77C36 66 35 58 33 48C29 28 37 6 51 6Z",
    detail:
      "M61 44C50 48 48 62 58 69M41 77C41 87 54 87 54 77M38 33C44 27 54 25 60 28",
    transform: "rotate(32 48 48)",
  },
  sandal: {
    outline:
      "M8 55C16 59 26 58 36 55C48 53 58 60 70 60C78 60 84 59 89 57C91 64 87 69 80 69H14C8 69 6 62 8 55ZM33 56C34 45 37 36 42 30L54 36C49 42 47 48 46 55M57 58C58 51 60 45 63 41L73 47C70 51 69 55 69 60",
    detail: "M8 64H88M40 42L46 45M62 50L67 52",
  },
  custom_shoe: {
    outline:
      "M9 61C7 50 9 40 12 32C19 38 29 39 36 28C46 36 56 44 70 47C83 49 90 53 89 61M8 61H90C90 66 86 69 80 69H52C44 69 38 66 30 66V69H11C9 69 8 66 8 61Z",
    detail:
      "M44 35L40 40M51 39L47 44M58 43L54 48M73 48C69 52 68 57 69 61M9 46C18 47 24 53 25 61",
  },
};
