import fs from 'node:fs';
import path from 'node:path';
import { fillCoversPack } from '../../../models/covers/fill';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import { OVERSIZED_INPUTS } from '../../../test/oversizedInputs';

const home = newFolder();

beforeAll(() => fillCoversPack(path.join(home, 'packs/covers')));

test.each(OVERSIZED_INPUTS)(
  'refuses $name',
  async ({ option, expectedMessage, writeFile }) => {
    const directory = newFolder();
    await writeFile(`${directory}/input`);

    const { status, stderr } = linnet(
      ['make', option, `${directory}/input`, '--out', `${directory}/song`],
      { LINNET_HOME: home },
    );

    expect({
      status,
      lines: stderr.trim().split('\n'),
      files: fs.readdirSync(directory),
    }).toEqual({
      status: 2,
      lines: [expect.stringMatching(expectedMessage)],
      files: ['input'],
    });
  },
);
