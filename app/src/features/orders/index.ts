export { OrderView, type OrderViewProps } from "./components/detail/order-view";
export { LabProfileCard } from "./components/lab-profile-card";
export { EmptySearchMessage } from "./components/list/empty-search-message";
export { OrderFilterChips } from "./components/list/filter-chips";
export { OrderBrowser } from "./components/list/order-browser";
export type { OrderRowProps } from "./components/list/order-row";
export { OrderSearchBox } from "./components/list/order-search-box";
export { OrderStatusLine } from "./components/list/order-status-line";
export { PatientOrderList } from "./components/list/patient-order-list";
export { SelectableOrderList } from "./components/list/selectable-order-list";
export {
  useOrderOverlay,
  type OrderOverlayProps,
} from "./components/order-overlay-host";
export { getStatusAppearance } from "./components/status-pill";
export type { OrderAction } from "./domain/order-action";
export { formatFilterName } from "./domain/order-filters";
export {
  formatConcerns,
  formatElapsedTime,
  formatMediaKind,
  formatProducts,
  formatShoe,
} from "./domain/order-formats";
export {
  getOrderQueryOptions,
  useLabProfile,
  useOrderCounts,
  useOrderDetail,
  usePatientOrders,
} from "./hooks/order-queries";
export { useCancelAction } from "./hooks/use-cancel-action";
export { useKnownOrder } from "./hooks/use-known-order";
export { useListShortcuts } from "./hooks/use-list-shortcuts";
export { useOrderSearch, type OrderSearch } from "./hooks/use-order-search";
export { useOrderWrite } from "./hooks/use-order-write";
export { OrderDetailScreen } from "./screens/order-detail-screen";
export { OrdersScreen } from "./screens/orders-screen";
export { PatientHomeScreen } from "./screens/patient-home-screen";
export { RetakeScreen } from "./screens/retake-screen";
