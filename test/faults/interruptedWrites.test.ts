import { getUserMessage, STORAGE_FULL_MESSAGE } from '@/core/errors';
import { expectConsistentArchive } from '../archiveConsistency';
import { launchSession } from '../archiveImage';
import type { FaultKind } from './FaultInjector';
import { createHousehold, launchHousehold, listPlaintextFiles, readContent } from './household';
import { OPERATIONS, prepareErasure } from './operations';

let household;

beforeAll(async () => {
  household = await createHousehold();
});

async function runWithFault(prepareOperation, kind: FaultKind, writeIndex: number) {
  const phone = await launchHousehold(household);
  const runOperation = await prepareOperation(phone);
  phone.injector.start(kind, writeIndex);
  const error = await runOperation().then(
    () => null,
    (reason) => reason,
  );
  await phone.injector.stop();
  const plaintextFiles = listPlaintextFiles(phone.services);
  const { archive } = await launchSession(phone.services);
  return { archive, error, plaintextFiles, writeNames: phone.injector.writeNames };
}

/** Runs the operation once for each of its writes, with a fault at that write, and relaunches after each run. */
async function expectAtomicity(prepareOperation, kind: FaultKind, expectRun = () => undefined) {
  const initialContent = await readContent((await launchHousehold(household)).archive);
  const faultlessRun = await runWithFault(prepareOperation, kind, Infinity);
  const finalContent = await readContent(faultlessRun.archive);
  expect(faultlessRun.error).toBeNull();
  expect(finalContent).not.toEqual(initialContent);

  for (const [writeIndex, writeName] of faultlessRun.writeNames.entries()) {
    try {
      const run = await runWithFault(prepareOperation, kind, writeIndex);
      await expectConsistentArchive(run.archive);
      const expectedContents = run.error ? [initialContent, finalContent] : [finalContent];
      expect(expectedContents).toContainEqual(await readContent(run.archive));
      expectRun(run);
    } catch (error) {
      throw new Error(`With a ${kind} at write ${writeIndex} (${writeName}): ${error.message}`, {
        cause: error,
      });
    }
  }
}

describe.each(Object.entries(OPERATIONS))('%s is atomic', (_name, prepareOperation) => {
  test.each<FaultKind>(['failure', 'crash'])('with a %s at any write', (kind) =>
    expectAtomicity(prepareOperation, kind),
  );

  test('with a disk that fills at any write, which it names, leaving no plaintext', () =>
    expectAtomicity(prepareOperation, 'fullDisk', ({ error, plaintextFiles }) => {
      if (error) expect(getUserMessage(error)).toBe(STORAGE_FULL_MESSAGE);
      expect(plaintextFiles).toEqual([]);
    }));
});

test.each<FaultKind>(['failure', 'crash', 'fullDisk'])(
  'erasing all data is atomic with a %s at any write',
  (kind) => expectAtomicity(prepareErasure, kind),
);

test('the archive opens on a full disk', async () => {
  const { archive, injector, services } = await launchHousehold(household);
  const expectedContent = await readContent(archive);
  injector.start('fullDisk', 0);

  const session = await launchSession(services);

  expect(await readContent(session.archive)).toEqual(expectedContent);
});
