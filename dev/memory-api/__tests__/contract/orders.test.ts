import {
  COMPLETE_FIELDS,
  describeContract,
  expectRefusal,
  getIds,
  placeOrder,
  signUpClinician,
} from "./contract-support";

describeContract("orders", (context) => {
  test("submit numbers the order and writes a status event", async () => {
    expect(await placeOrder(context.clinician)).toMatchObject({
      ...COMPLETE_FIELDS,
      number: expect.stringMatching(/^ORD-\d{6}$/),
      statusEvents: [
        { from: "draft", to: "submitted", byName: "Cleo", byRole: "clinician" },
      ],
    });
  });

  test("repeating a submit changes nothing", async () => {
    const order = await placeOrder(context.clinician);
    expect(
      await context.clinician.api.changeStatus(order.id, {
        from: "draft",
        to: "submitted",
      }),
    ).toEqual(order);
  });

  test("a clinic cannot see a direct order", async () => {
    const { id } = await placeOrder(context.patient);
    await expectRefusal(context.clinician.api.getOrder(id), "order_not_found");
  });

  test("a clinic cannot see another clinic's order", async () => {
    const { id } = await placeOrder(await signUpClinician(context.driver));
    await expectRefusal(context.clinician.api.getOrder(id), "order_not_found");
  });

  test("a clinic pages its orders newest first", async () => {
    const { clinician } = context;
    const older = await placeOrder(clinician);
    const newer = await placeOrder(clinician);
    const firstPage = await clinician.api.listOrders({ limit: 1 });
    const secondPage = await clinician.api.listOrders({
      limit: 1,
      cursor: firstPage.nextCursor,
    });
    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual([
      newer.id,
      older.id,
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test("the lab lists orders oldest first", async () => {
    const older = await placeOrder(context.clinician);
    const newer = await placeOrder(context.patient);
    const { items } = await context.lab.api.listOrders({});
    expect(getIds(items).slice(-2)).toEqual([older.id, newer.id]);
  });

  test("search finds an order by its number", async () => {
    const { id, number } = await placeOrder(context.clinician);
    const { items } = await context.lab.api.listOrders({
      text: number.toLowerCase(),
    });
    expect(getIds(items)).toEqual([id]);
  });

  test("counts cover the caller's open orders", async () => {
    const { clinician, lab } = context;
    await placeOrder(clinician);
    const { id } = await placeOrder(clinician);
    await lab.api.changeStatus(id, { to: "in_production" });
    expect(await clinician.api.getOrderCounts()).toEqual({
      submitted: 1,
      inProduction: 1,
      unread: 0,
    });
  });

  test("a delivered order keeps its tracking details", async () => {
    const { api } = context.lab;
    const { id } = await placeOrder(context.clinician);
    const tracking = { carrier: "DPD", trackingNumber: "007" };
    await api.changeStatus(id, { to: "in_production" });
    await api.changeStatus(id, { to: "shipped", ...tracking });
    expect(await api.changeStatus(id, { to: "delivered" })).toMatchObject({
      status: "delivered",
      ...tracking,
    });
  });

  test("a clinician cancels a submitted order with a reason", async () => {
    const { id } = await placeOrder(context.clinician);
    expect(
      await context.clinician.api.changeStatus(id, {
        to: "cancelled",
        reason: "Duplicate",
      }),
    ).toMatchObject({ status: "cancelled", cancellationReason: "Duplicate" });
  });

  test.each([
    ["clinician", { to: "in_production" }, "transition_forbidden"],
    ["lab", { to: "delivered" }, "transition_illegal"],
    ["lab", { from: "in_production", to: "shipped" }, "status_changed"],
  ])(
    "the %s's transition %j is refused with %s",
    async (role, transition, code) => {
      const { id } = await placeOrder(context.clinician);
      await expectRefusal(context[role].api.changeStatus(id, transition), code);
    },
  );
});
