export { default as checkDatabase } from "./check-database";
export {
  createTemporaryDatabase,
  ensureDevDatabase,
  type TemporaryDatabase,
} from "./databases";
