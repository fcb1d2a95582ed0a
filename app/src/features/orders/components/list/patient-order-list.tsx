import type { ReactElement, ReactNode } from "react";
import { PagedList } from "../../../../components";
import { useRootNavigation } from "../../../../core/routes";
import { usePatientOrders } from "../../hooks/order-queries";
import { ProductOrderRow } from "./product-order-row";

interface PatientOrderListProps {
  readonly patientId: string;
  readonly header: ReactNode;
  readonly empty: ReactNode;
}

function OrdersOfPatient({
  patientId,
  ...props
}: PatientOrderListProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PagedList
      {...props}
      query={usePatientOrders(patientId)}
      renderRow={(order) => (
        <ProductOrderRow
          order={order}
          onOpen={(orderId) => navigation.navigate("OrderDetail", { orderId })}
        />
      )}
    />
  );
}

export function PatientOrderList(props: PatientOrderListProps): ReactElement {
  // A paged query shows its previous rows while loading, which would be another patient's.
  return <OrdersOfPatient key={props.patientId} {...props} />;
}
