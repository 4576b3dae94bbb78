/** The launch screen when the database is corrupt. */
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(`a corrupt database is reported at launch: ${name}`, async ({
      page,
      home,
    }, info) => {
      fs.writeFileSync(path.join(home, 'library.sqlite'), 'x'.repeat(8192));

      await page.goto(`/?fontScale=${fontScale}`);

      await expect(page.getByRole('alert')).toContainText(
        'The list of your songs is damaged',
      );
      await inspector(page, info)('damaged-library');
    });
  });
}
