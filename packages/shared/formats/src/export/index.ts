export { collectExportContents, listExportObjects } from './export-contents';
export { createColorMaterial, createGlbNode, writeGlbExport } from './glb-export';
export { writeObjExport } from './obj-export';
export * from './types';
