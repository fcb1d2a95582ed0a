import { createRandom } from "../sample-feet/svg-primitives";
import type { TestApp } from "./harness/test-app";
import type { PhotoLabels } from "./harness/user-actions";

export interface OrderContent {
  readonly patientName: string;
  readonly prescription: string;
  readonly photos: PhotoLabels;
}

/** What the app told the user that it had saved. It is kept apart from the app's own state. */
export interface ExpectedOrder {
  readonly id: string;
  content: OrderContent;
  /** The content at each press of Submit. */
  readonly submittedContents: OrderContent[];
  /** "edited late": the app reported that an earlier submit had placed the order. */
  outcome: "draft" | "placed" | "edited late" | "deleted";
  readonly payments: number[];
  readonly followUps: { note: string; photos: string[] }[];
}

export interface Random {
  /** From 0 to `limit`, exclusive. */
  readonly getInteger: (limit: number) => number;
  readonly pickItem: <T>(items: readonly T[]) => T;
}

export interface Scenario {
  readonly app: TestApp;
  readonly userId: string;
  readonly random: Random;
  readonly orders: ExpectedOrder[];
  /** Every patient that the user added, whatever became of the draft. */
  readonly patientNames: string[];
  /** Returns 1, 2, 3 and so on, to make every value distinct. */
  readonly getSerial: () => number;
  readonly countEvent: (name: string) => void;
}

export function createSeededRandom(seed: number): Random {
  const getFraction = createRandom(seed);
  const getInteger = (limit: number): number =>
    Math.floor(getFraction() * limit);
  return { getInteger, pickItem: (items) => items[getInteger(items.length)] };
}
