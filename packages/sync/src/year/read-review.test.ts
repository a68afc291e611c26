import assert from "node:assert/strict";
import { test } from "node:test";

import { updateCatalog } from "../catalog/update-catalog";
import { seedStores } from "../demo/seed-stores";
import { TestPhone } from "../demo/test-phone";
import { readReview } from "./read-review";

for (const zone of ["UTC", "America/Los_Angeles", "Pacific/Auckland"]) {
  test(`a year has each of its 365 stores once in ${zone}, with no request`, async () => {
    process.env.TZ = zone;
    const phone = await TestPhone.create({ skinCount: 200 });
    const id = await phone.signIn();
    await updateCatalog(phone.sync);
    await seedStores(phone.sync, phone.standIn, phone.standIn.player(0), 400);
    const requests = phone.standIn.requests.length;

    const { recap, journey, deal } = await readReview(phone.sync, id, 2026);
    assert.equal(recap.stores, 365);
    assert.equal(recap.storesEver, 400);
    assert.equal(new Date(deal.seenAt).getFullYear(), 2026);
    assert.equal(journey, null);
    assert.equal((await readReview(phone.sync, id, 2024)).recap, null);
    assert.equal(phone.standIn.requests.length, requests);
  });
}
