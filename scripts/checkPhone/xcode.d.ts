/** The package has no types. This declares the part of its parser's output that the check reads. */
declare module 'xcode' {
  interface ProjectObjects {
    PBXBuildFile: Record<string, { fileRef?: string }>;
    PBXFileReference: Record<string, { path?: string }>;
    PBXResourcesBuildPhase: Record<string, { files?: { value: string }[] }>;
  }

  export function project(path: string): { parseSync(): { hash: { project: { objects: ProjectObjects } } } };
}
