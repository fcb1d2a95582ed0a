export function getAppUrl(publicUrl: string): string {
  return `${publicUrl}/app/`;
}

export function getOrderUrl(publicUrl: string, orderId: string): string {
  return `${getAppUrl(publicUrl)}orders/${orderId}`;
}
