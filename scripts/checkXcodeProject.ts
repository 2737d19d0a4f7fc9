import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {project} from 'xcode';

const OBJECT_ID = /\b[0-9A-F]{24}\b/g;

interface ProjectObject {
  isa?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  mainGroup?: string;
  children?: {value: string}[];
  files?: {value: string}[];
}

type ProjectObjects = Record<string, ProjectObject>;

/** Returns the id and path of each file under the group `id`. */
function listFiles(
  objects: ProjectObjects,
  id: string,
  directory: string,
): [string, string][] {
  const {children, sourceTree, path: quotedPath = ''} = objects[id] ?? {};
  const objectPath = path.join(directory, quotedPath.replaceAll('"', ''));
  // Build products and the files of `pod install` are not in the repository.
  if (sourceTree !== '"<group>"' || objectPath === 'ios/Pods') {
    return [];
  }
  return children
    ? children.flatMap(child => listFiles(objects, child.value, objectPath))
    : [[id, objectPath]];
}

/** Checks that each object reference resolves, each file exists and each of `sourcePaths` is compiled. */
export function checkXcodeProject(sourcePaths: string[]): void {
  const {hash} = project(
    'ios/Quarterbell.xcodeproj/project.pbxproj',
  ).parseSync();
  const objects: ProjectObjects = Object.assign(
    {},
    ...Object.values(hash.project.objects),
  );
  const listByType = (type: string) =>
    Object.values(objects).filter(({isa}) => isa === type);

  for (const [id] of JSON.stringify(objects).matchAll(OBJECT_ID)) {
    assert(
      id in objects,
      `project.pbxproj refers to the missing object ${id}.`,
    );
  }

  const mainGroupId = listByType('PBXProject')[0]?.mainGroup ?? '';
  const pathsById = new Map(listFiles(objects, mainGroupId, 'ios'));
  for (const filePath of pathsById.values()) {
    assert(
      existsSync(filePath),
      `project.pbxproj refers to the missing file ${filePath}.`,
    );
  }

  const compiledPaths = listByType('PBXSourcesBuildPhase')
    .flatMap(({files = []}) => files)
    .map(({value}) => pathsById.get(objects[value]?.fileRef ?? ''));
  for (const sourcePath of sourcePaths) {
    assert(
      compiledPaths.includes(sourcePath),
      `No Xcode target compiles ${sourcePath}.`,
    );
  }
}
