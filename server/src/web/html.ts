import escapeHtml from "escape-html";

/** Markup that is safe to send: every interpolated value has been escaped. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue =
  Html | string | number | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return "";
  if (typeof value !== "object") return escapeHtml(String(value));
  return "markup" in value ? value.markup : value.map(toMarkup).join("");
}

export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

/** The same tag, under the name that makes Prettier format a style sheet. */
export const css: typeof html = (strings, ...values) =>
  html(strings, ...values);
