import { randomUUID } from 'node:crypto';
import { filesApi, MAX_IMAGE_BYTES } from '@haulyard/core/files/api';
import sharp from 'sharp';
import { type Hauler, type Person, stockedHauler } from '../testing/hauler';
import { serverForFile } from '../testing/server';

const server = serverForFile();
const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });
let hauler: Hauler;
let orderId: string;

beforeAll(async () => {
  hauler = await stockedHauler(server);
  orderId = (await hauler.assigned()).id;
});

const upload = (bytes: Buffer) =>
  hauler.driver.call(filesApi.uploadImage, { id: randomUUID(), orderId }, { body: new Uint8Array(bytes) });

test("a stop's photo is stored upright, without the position in its EXIF", async () => {
  const sideways = picture(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '39/1 48/1 0/1' } });
  const stored = await hauler.admin.call(filesApi.download, await upload(await sideways.jpeg().toBuffer()));
  const { width, height, exif } = await sharp(Buffer.from(await stored.arrayBuffer())).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test.each<[string, () => Promise<Buffer>]>([
  [
    'a drawing in SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['half a photo', async () => (await picture(800, 600).jpeg().toBuffer()).subarray(0, 1500)],
  ['a picture of 65 megapixels', () => picture(8100, 8100).jpeg({ optimiseCoding: false }).toBuffer()],
])('%s is refused, with what is taken', async (_, make) => {
  await expect(upload(await make())).rejects.toThrow('JPEG, PNG or WebP image of up to 64 megapixels');
});

test('a photo of 20 MB is taken, and one a byte larger is refused with the limit', async () => {
  const photo = await picture(40, 20).jpeg().toBuffer();
  await expect(upload(Buffer.concat([photo], MAX_IMAGE_BYTES))).resolves.toHaveProperty('id');
  await expect(upload(Buffer.concat([photo], MAX_IMAGE_BYTES + 1))).rejects.toMatchObject({
    status: 413,
    message: 'That is larger than the limit of 20 MB.',
  });
});

test('only those who may see the order may see its photo', async () => {
  const photo = await upload(await picture(40, 20).jpeg().toBuffer());
  const stranger = (await hauler.addCustomer('Other Builders')).customer.id;
  const statusFor = (person: Person) =>
    person.call(filesApi.download, photo).then(
      () => 200,
      ({ status }) => status,
    );
  expect([
    await statusFor(await hauler.addUser('customer', { customerId: hauler.customer.id })),
    await statusFor(await hauler.addUser('customer', { customerId: stranger })),
    await statusFor(await hauler.addUser('driver')),
  ]).toEqual([200, 403, 403]);
});
