import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { COMMANDS } from './commands';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function definesCommands(filePath) {
  if (!/\.tsx?$/.test(filePath) || filePath.includes('.test.')) return false;
  return (
    filePath.endsWith('Commands.ts') ||
    /\bcreateCommand[<(]/.test(readFileSync(join(SOURCE_DIRECTORY, filePath), 'utf8'))
  );
}

test('lists every exported command', () => {
  const modulePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(definesCommands)
    .map((filePath) => filePath.replaceAll(sep, '/').replace(/\.tsx?$/, ''))
    .filter((modulePath) => modulePath !== 'store/createCommand');

  const exportedNames = modulePaths.flatMap((modulePath) =>
    Object.keys(jest.requireActual(`../../src/${modulePath}`))
      .filter((exportName) => !exportName.startsWith('select'))
      .map((exportName) => `${modulePath}.${exportName}`),
  );

  expect(COMMANDS.map(({ name }) => name).sort()).toEqual(exportedNames.sort());
});
