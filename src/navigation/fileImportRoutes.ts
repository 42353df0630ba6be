export type FileImportRoutes = {
  FileImport: { kind: 'sites' | 'items' };
};
