/** Checks the native projects without an SDK. It compiles nothing, so it finds no type errors. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, rmSync} from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {codegenConfig} from '../package.json';
import {checkXcodeProject} from './checkXcodeProject';
import {runReactNative} from './runReactNative';

const CODEGEN_DIRECTORY = 'build/codegen';
const ANDROID_SOURCES = 'android/app/src/main/java/app/quarterbell';

const nativePaths = execFileSync(
  'git',
  ['ls-files', '--cached', '--others', '--exclude-standard', 'android', 'ios'],
  {encoding: 'utf8'},
).split('\n');

function listPaths(pattern: RegExp): string[] {
  return nativePaths.filter(filePath => pattern.test(filePath));
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function checkAutolinking(): void {
  const {project} = JSON.parse(runReactNative(['config']));
  assert.equal(project.android.packageName, 'app.quarterbell');
  assert.equal(project.android.mainActivity, '.MainActivity');
  assert.match(project.ios.xcodeProject.name, /^Quarterbell\./);
}

/** Checks that the file at `sourcePath` declares `prefix` plus each name that `pattern` captures. */
function checkMethods(
  spec: string,
  pattern: RegExp,
  sourcePath: string,
  prefix: string,
): void {
  const declarations = [...spec.matchAll(pattern)].map(
    ([, name]) => prefix + name,
  );
  assert(
    declarations.length > 0,
    `Codegen produced no method for ${sourcePath}.`,
  );
  for (const declaration of declarations) {
    assert(
      readText(sourcePath).includes(declaration),
      `${sourcePath} lacks "${declaration}".`,
    );
  }
}

function checkModuleSpecs(): void {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runReactNative([
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    CODEGEN_DIRECTORY,
  ]);
  const {name, ios} = codegenConfig;
  const header = readText(
    `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
  );
  for (const [moduleName, className] of Object.entries(ios.modulesProvider)) {
    const protocol = header.match(
      new RegExp(`@protocol ${moduleName}Spec[^]*?@end`),
    );
    checkMethods(
      protocol?.[0] ?? '',
      /^- (\(.+?\)\w+)/gm,
      `ios/Quarterbell/${className}.mm`,
      '- ',
    );
    if (!moduleName.endsWith('IOS')) {
      // The CLI ignores `javaPackageName`, which only Gradle applies.
      const javaSpec = readText(
        `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/${moduleName}Spec.java`,
      );
      checkMethods(
        javaSpec,
        /public abstract \w+ (\w+\()/g,
        `${ANDROID_SOURCES}/${className}.kt`,
        'override fun ',
      );
    }
  }
}

function checkXml(): void {
  const xmlPaths = listPaths(/\.(xml|plist|xcprivacy|entitlements|xcscheme)$/);
  execFileSync('xmllint', ['--noout', '--nonet', ...xmlPaths], {
    stdio: 'inherit',
  });
}

/** The parser recovers from a missing token by inserting a node without text. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  return node.kind() === 'ERROR' || node.text() === ''
    ? node
    : node.children().map(findSyntaxError).find(Boolean);
}

function checkSyntax(): void {
  registerDynamicLanguage({kotlin, swift});
  for (const filePath of listPaths(/\.(kt|swift)$/)) {
    const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
    const error = findSyntaxError(parse(language, readText(filePath)).root());
    if (error) {
      assert.fail(
        `${filePath}:${error.range().start.line + 1} has a syntax error.`,
      );
    }
  }
}

const CHECKS = {
  'XML and property lists': checkXml,
  'Kotlin and Swift syntax': checkSyntax,
  'Xcode project': () => checkXcodeProject(listPaths(/\.(swift|mm)$/)),
  Autolinking: checkAutolinking,
  'Native module specs': checkModuleSpecs,
};

for (const [title, runCheck] of Object.entries(CHECKS)) {
  runCheck();
  console.log(`${title}: passed`);
}
