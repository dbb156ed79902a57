import { expect, test } from "vitest";

import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { deleteQuote, saveQuote } from "../../src/billing/quotes";
import { loadInvoicePage } from "../../src/documents/load-printable";
import { deleteJob } from "../../src/jobs/delete-job";
import { addPhoto, captionPhoto, deletePhoto } from "../../src/photos/photos";
import { startIssuing } from "../lib/issuing";

async function startWithPhoto() {
  const issuing = await startIssuing();
  const photo = await issuing.device.run(
    addPhoto({ jobId: issuing.job.id, jpeg: Uint8Array.of(1, 2, 3) }),
  );
  return { ...issuing, photo, countFiles: () => issuing.device.listPaths("photos/").length };
}

test("a draft follows its photo's caption", async () => {
  const { device, photo, writeInvoice } = await startWithPhoto();
  const { id } = await writeInvoice({ photos: [photo] });
  await device.run(captionPhoto({ id: photo.id, caption: "Fitted" }));
  expect((await device.run(loadInvoicePage(id))).html).toMatch(/base64,AQID.*Fitted/);
});

test("a deleted photo leaves a draft, and its file goes", async () => {
  const { device, photo, writeInvoice, countFiles } = await startWithPhoto();
  const { id } = await writeInvoice({ photos: [photo] });
  await device.run(deletePhoto(photo));
  expect((await device.records.get("invoice", id))!.photos).toEqual([]);
  expect(countFiles()).toBe(0);
});

test("taking a photo off a document leaves the job its file", async () => {
  const { device, photo, sendInvoice, countFiles } = await startWithPhoto();
  await device.run(saveInvoice({ ...(await sendInvoice({ photos: [photo] })), photos: [] }));
  expect(countFiles()).toBe(1);
});

test("a deleted photo's file goes with the last document that shows it", async () => {
  const { device, photo, sendInvoice, sendQuote, countFiles } = await startWithPhoto();
  const invoice = await sendInvoice({ photos: [photo] });
  const quote = await sendQuote({ photos: [photo] });
  await device.run(saveQuote({ ...quote, photos: [] }));
  await device.run(deletePhoto(photo));
  await device.run(deleteInvoice(invoice));
  expect(countFiles()).toBe(1);
  await device.run(deleteQuote(quote));
  expect(countFiles()).toBe(0);
});

test("a deleted job's photo goes with its invoice", async () => {
  const { device, job, photo, sendInvoice, countFiles } = await startWithPhoto();
  const invoice = await sendInvoice({ photos: [photo] });
  await device.run(deleteJob({ id: job.id, returnMaterials: false }));
  await device.run(deleteInvoice(invoice));
  expect(countFiles()).toBe(0);
});

test("a file that is not the job's cannot be chosen", async () => {
  const { writeInvoice } = await startWithPhoto();
  expect(
    (await writeInvoice({ photos: [{ fileName: "receipt.jpg", caption: null }] })).photos,
  ).toEqual([]);
});

test("a page prints without a photo whose file is not on the device", async () => {
  const { device, photo, sendInvoice } = await startWithPhoto();
  const { id } = await sendInvoice({ photos: [photo] });
  device.files.contents.delete(`photos/${photo.fileName}`);
  expect((await device.run(loadInvoicePage(id))).html).not.toContain("<img");
});
