import { randomUUID } from "node:crypto";
import { EventEmitter, on, once } from "node:events";
import { signUpColleague } from "../../../backends/accounts";
import { createLogin, describeContract, placeOrder } from "./contract-support";

describeContract("the live socket", (context) => {
  let socket;
  afterEach(() => socket.close());

  /** Returns a function that resolves to the socket's next event, or to "closed". */
  async function openSocket({ api }) {
    const emitter = new EventEmitter();
    const events = on(emitter, "event");
    socket = api.openLiveSocket({
      onReady: () => emitter.emit("ready"),
      onEvent: (event) => emitter.emit("event", event),
      onClose: () => emitter.emit("event", "closed"),
    });
    await once(emitter, "ready");
    return async () => (await events.next()).value[0];
  }

  test("each change to a placed order sends one event", async () => {
    const { api } = context.clinician;
    const readEvent = await openSocket(context.lab);
    const { id: orderId } = await placeOrder(context.clinician);
    await api.addFollowUp(orderId, { id: randomUUID(), note: "A note" });
    await api.recordPayment(orderId, {
      id: randomUUID(),
      amountMinor: 1,
      currency: "EUR",
      method: "cash",
      paidOn: "2025-03-01",
    });
    await api.changeStatus(orderId, { to: "cancelled" });

    for (const type of ["order", "follow_up", "payment", "status"]) {
      expect(await readEvent()).toEqual({ type, orderId });
    }
  });

  test("an order sends no event to a user who cannot see it", async () => {
    const readEvent = await openSocket(context.patient);
    await placeOrder(context.clinician);
    const ownOrder = await placeOrder(context.patient);
    expect(await readEvent()).toEqual({ type: "order", orderId: ownOrder.id });
  });

  test("removing a member closes their socket", async () => {
    const { driver, clinician } = context;
    const colleague = await signUpColleague(
      driver,
      createLogin("Colm"),
      clinician,
    );
    const readEvent = await openSocket(colleague);
    await clinician.api.removeMember(colleague.user.id);
    expect(await readEvent()).toBe("closed");
  });
});
