import type { SampleOrder } from "./sample-order";
import { PRESCRIPTION_TEXTS } from "./sample-teams";

/** Shipped, delivered and cancelled orders, oldest first. */
export const CLOSED_ORDERS: readonly SampleOrder[] = [
  {
    patientName: "Margaret Keane",
    orderer: "margaret",
    submittedAt: [18, "18:25"],
    photoVariant: 2,
    fields: {
      shoeSizeSystem: "UK",
      shoeSize: 5.5,
      shoeSizeScale: "women",
      shoeType: "casual",
      concerns: ["tired_feet", "heel_pain"],
      prescription: "For the lace-up shoes that I walk the dog in.",
      products: [{ product: "insole", quantity: 1 }],
      shipTo: "patient",
    },
    events: [
      { at: [17, "09:10"], by: "lab", to: "in_production" },
      {
        at: [16, "11:30"],
        by: "lab",
        amountMinor: 150_00,
        method: "bank_transfer",
        reference: "M Keane",
      },
      {
        at: [13, "15:45"],
        by: "lab",
        to: "shipped",
        carrier: "An Post",
        trackingNumber: "CE204817365IE",
      },
      { at: [11, "12:05"], by: "lab", to: "delivered" },
      {
        at: [9, "19:12"],
        by: "margaret",
        note: "They fit my shoes perfectly. Thank you.",
      },
    ],
  },
  {
    patientName: "Idris Bello",
    orderer: "ana",
    submittedAt: [15, "11:20"],
    photoVariant: 1,
    fields: {
      shoeSize: 45,
      shoeType: "sandal",
      concerns: ["high_arches", "ball_of_foot_pain"],
      prescription:
        "Cork footbed with full arch contact. 5 mm metatarsal dome both sides. One pair tan, one black.",
      products: [{ product: "sandal", quantity: 2 }],
    },
    events: [
      {
        at: [15, "11:26"],
        by: "ana",
        amountMinor: 380_00,
        method: "card",
        reference: "Receipt 2218",
      },
      { at: [14, "08:50"], by: "lab", to: "in_production" },
      {
        at: [9, "16:10"],
        by: "lab",
        to: "shipped",
        carrier: "DPD",
        trackingNumber: "15502748316",
      },
      { at: [8, "10:40"], by: "lab", to: "delivered" },
      {
        at: [6, "14:35"],
        by: "ana",
        note: "Both pairs fitted today. No changes needed.",
      },
    ],
  },
  {
    patientName: "Siobhán Ní Fhlatharta",
    orderer: "cian",
    submittedAt: [11, "15:05"],
    photoVariant: 2,
    fields: {
      shoeSize: 39,
      shoeType: "dress",
      concerns: ["bump_beside_big_toe"],
      prescription: PRESCRIPTION_TEXTS.dress,
      products: [{ product: "insole", quantity: 1 }],
    },
    events: [
      {
        at: [11, "17:20"],
        by: "cian",
        to: "cancelled",
        reason: "Buying new shoes first. We will order again then.",
      },
    ],
  },
  {
    patientName: "Chloé Marchand",
    orderer: "ana",
    submittedAt: [8, "13:45"],
    photoVariant: 0,
    extraKinds: ["pressure_scan"],
    fields: {
      shoeSize: 38.5,
      shoeType: "casual",
      concerns: ["arch_pain", "tired_feet"],
      concernNotes: "On her feet all day in a bakery.",
      weightKg: 63,
      prescription: PRESCRIPTION_TEXTS.everyday,
      products: [{ product: "insole", quantity: 1 }],
      shipTo: "patient",
    },
    events: [
      {
        at: [8, "13:50"],
        by: "ana",
        amountMinor: 120_00,
        method: "card",
        reference: "Deposit",
      },
      { at: [7, "09:30"], by: "lab", to: "in_production" },
      {
        at: [3, "12:15"],
        by: "cian",
        amountMinor: 30_00,
        method: "cash",
        reference: "Balance",
      },
      {
        at: [1, "15:20"],
        by: "lab",
        to: "shipped",
        carrier: "An Post",
        trackingNumber: "CE204819902IE",
      },
    ],
  },
];
