export type FileImportRoutes = {
  FileImport: { kind: 'campsites' | 'items' };
};
