export { PaymentSummary } from "./components/payment-summary";
export { PaymentsCard } from "./components/payments-card";
export { RecordPaymentSheet } from "./components/record-payment-sheet";
