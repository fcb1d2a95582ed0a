export { default as checkDatabase } from "./check-database";
export {
  createTemporaryDatabase,
  dropDevDatabase,
  ensureDevDatabase,
  type TemporaryDatabase,
} from "./databases";
