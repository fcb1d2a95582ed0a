import type {
  Page,
  PrescriptionText,
  ReceivedInvitation,
} from "@solewright/domain";
import type { HttpTransport } from "./http-transport";
import type { LiveApi, MediaApi, UserApi } from "./solewright-api";

type RestEndpoints = Omit<UserApi, keyof MediaApi | keyof LiveApi>;

/** The calls that exchange JSON only. */
export function createRestEndpoints(
  sendRequest: HttpTransport["sendRequest"],
): RestEndpoints {
  function sendJson<Reply>(
    method: string,
    url: string,
    data?: unknown,
  ): Promise<Reply> {
    return sendRequest<Reply>({ method, url, data });
  }

  async function listItems<Item>(url: string): Promise<readonly Item[]> {
    return (await sendJson<Page<Item>>("GET", url)).items;
  }

  return {
    getCurrentUser: () => sendJson("GET", "/me"),
    updateProfile: (input) => sendJson("PATCH", "/me", input),
    recordConsent: (version) => sendJson("PUT", "/me/consent", { version }),
    deleteAccount: () => sendJson("DELETE", "/me"),

    getTeam: () => sendJson("GET", "/team"),
    sendInvitation: (email) => sendJson("POST", "/invitations", { email }),
    withdrawInvitation: (id) => sendJson("DELETE", `/invitations/${id}`),
    listReceivedInvitations: () =>
      listItems<ReceivedInvitation>("/me/invitations"),
    acceptInvitation: (id) => sendJson("POST", `/invitations/${id}/accept`, {}),
    removeMember: (userId) => sendJson("DELETE", `/team/members/${userId}`),
    transferOwnership: (userId) => sendJson("PUT", "/team/owner", { userId }),

    createClinic: (input) => sendJson("POST", "/clinics", input),
    getClinic: (id) => sendJson("GET", `/clinics/${id}`),
    updateClinic: (id, input) => sendJson("PATCH", `/clinics/${id}`, input),
    listPrescriptionTexts: () =>
      listItems<PrescriptionText>("/prescription-texts"),
    savePrescriptionText: ({ id, text }) =>
      sendJson("PUT", `/prescription-texts/${id}`, { text }),
    deletePrescriptionText: (id) =>
      sendJson("DELETE", `/prescription-texts/${id}`),
    getLabProfile: () => sendJson("GET", "/lab"),
    saveLabProfile: (profile) => sendJson("PUT", "/lab", profile),

    listPatients: (query) => sendJson("POST", "/patients/search", query),
    // The ids of getPatient and getOrder can come from a link.
    getPatient: (id) => sendJson("GET", `/patients/${encodeURIComponent(id)}`),
    savePatient: (id, fields) => sendJson("PUT", `/patients/${id}`, fields),
    deletePatient: (id) => sendJson("DELETE", `/patients/${id}`),

    listOrders: (query) => sendJson("POST", "/orders/search", query),
    getOrderCounts: () => sendJson("GET", "/orders/counts"),
    getOrder: (id) => sendJson("GET", `/orders/${encodeURIComponent(id)}`),
    saveDraft: (id, input) => sendJson("PUT", `/orders/${id}`, input),
    deleteDraft: (id) => sendJson("DELETE", `/orders/${id}`),
    changeStatus: (id, input) =>
      sendJson("POST", `/orders/${id}/status`, input),
    markFollowUpsRead: (id, followUpIds) =>
      sendJson("POST", `/orders/${id}/read`, { followUpIds }),
    recordPayment: (id, input) =>
      sendJson("POST", `/orders/${id}/payments`, input),
    voidPayment: (id, paymentId, reason) =>
      sendJson("POST", `/orders/${id}/payments/${paymentId}/void`, { reason }),
    addFollowUp: (id, input) =>
      sendJson("POST", `/orders/${id}/follow-ups`, input),
    deleteFollowUp: (id, followUpId) =>
      sendJson("DELETE", `/orders/${id}/follow-ups/${followUpId}`),
  };
}
