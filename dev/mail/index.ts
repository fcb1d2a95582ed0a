export {
  startSmtpInbox,
  type InboxMessage,
  type SmtpInbox,
} from "./smtp-inbox";
