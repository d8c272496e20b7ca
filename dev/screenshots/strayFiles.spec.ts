import { createJob } from './crew.ts';
import { test } from './tour.ts';

test('a full disk, and files without a job', async ({ tour, page, preview }) => {
  const { texts } = tour;
  await tour.start({ entitlement: 'active' });
  await createJob(tour, page, 'Generatortausch');
  await tour.tap(texts.photos.camera);
  await page.getByRole('button', { name: /oto 1$/ }).waitFor();

  await preview.setSwitch('storage', 'full');
  await tour.fill(texts.jobs.notes, 'Schraube 14 gerissen');
  await tour.text(texts.common.storageFull).waitFor();
  await tour.screenshotFrom(tour.text(texts.jobs.notes), 'job-storage-full');

  // The preview keeps its files in this cache, and a copy under another name has no row.
  await page.evaluate(async () => {
    const documents = await caches.open('documents');
    const [photo] = await documents.matchAll();
    for (const path of ['/photos/a.jpg', '/photos/b.jpg', '/reports/2027-01-04_WEA-07.pdf']) {
      if (photo) await documents.put(path, photo.clone());
    }
  });
  await tour.start();
  await tour.tap(texts.settings.title);
  await tour.screenshotFrom(tour.text(texts.backup.restore), 'settings-stray-files');
  await tour.tap(texts.strayFiles.title);
  await tour.screenshot('stray-files');
});
