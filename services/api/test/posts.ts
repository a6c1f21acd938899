import { randomUUID } from "node:crypto";

import { insertMessage } from "../src/modules/chat/queries.ts";
import { pool, START_TIME } from "./testApp.ts";

const CITY = "denver-den";
export const ROOM_ID = `${CITY}_20270209`;

export function buildPick(overrides = {}) {
  const place = { city: CITY, area: "LoDo", lat: 39.753, lon: -105 };
  return { id: randomUUID(), category: "eat", name: "Noodle Bar", note: "", ...place, ...overrides };
}

export function buildHotel(overrides = {}) {
  const details = { deskHours: "24 hours", gymHours: "", breakfastHours: "", phone: "", address: "", wifiName: "" };
  return { city: CITY, name: "The Larkspur", ...details, ...overrides };
}

export function buildVan(overrides = {}) {
  return { city: CITY, hotelName: "The Larkspur", airline: "DL", role: "pilot", text: "Door 505", ...overrides };
}

export function buildMessage(overrides = {}) {
  return { id: randomUUID(), roomId: ROOM_ID, text: "Dinner at 7?", ...overrides };
}

export const postPick = (account, overrides) => account.sendRequest("POST", "/picks", buildPick(overrides));
export const putHotel = (account, overrides) => account.sendRequest("PUT", "/hotels", buildHotel(overrides));
export const putVan = (account, overrides) => account.sendRequest("PUT", "/vans", buildVan(overrides));

export function storeMessage(account, overrides, createdAt = new Date(START_TIME)) {
  return insertMessage(pool, account.crewId, buildMessage(overrides), createdAt);
}

async function getJson(account, url) {
  return (await account.sendRequest("GET", url)).json();
}

export const listPicks = async (account, city = CITY) => (await getJson(account, `/picks?city=${city}`)).picks;
export const listHotels = async (account, city = CITY) => (await getJson(account, `/hotels?city=${city}`)).hotels;
export const listVans = async (account, city = CITY) => (await getJson(account, `/vans?city=${city}`)).vans;
export const listMessages = async (account) => (await getJson(account, `/rooms/${ROOM_ID}/messages`)).messages;

export function postReport(account, targetType, targetId, reason = "Spam") {
  return account.sendRequest("POST", "/reports", { targetType, targetId, reason });
}

/** How to write and read each type of post. Writing again with the post's `id` is a retry or an edit. */
export const POST_TYPES = [
  { targetType: "pick", listPosts: listPicks, writePost: (account, id, note) => postPick(account, { id, note }) },
  { targetType: "hotel", listPosts: listHotels, writePost: (account, _id, address) => putHotel(account, { address }) },
  { targetType: "van", listPosts: listVans, writePost: (account, _id, text) => putVan(account, { text }) },
  {
    targetType: "message",
    listPosts: listMessages,
    writePost: (account, id, text) => storeMessage(account, { id, text }),
  },
];
