/** The part of the untyped `xcode` package that checkXcodeProject.ts uses. */
declare module 'xcode' {
  interface XcodeProject {
    parseSync(): XcodeProject;
    /** Objects by type, then by id. */
    hash: {project: {objects: Record<string, Record<string, unknown>>}};
  }
  export function project(pbxprojPath: string): XcodeProject;
}
