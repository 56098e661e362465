export const PLUGIN_DOWNLOADS = [
  { host: 'Revit', fileName: 'basswood-revit.zip', instruction: 'Unzip into pyRevit’s Extensions folder' },
  { host: 'Rhino', fileName: 'basswood-rhino.zip', instruction: 'Unzip into the PythonPlugIns folder' },
  { host: 'SketchUp', fileName: 'basswood-sketchup.rbz', instruction: 'Install with Extension Manager' },
  { host: 'Unity', fileName: 'basswood-unity.tgz', instruction: 'Add as a tarball in Package Manager' },
  { host: 'BIM 360', fileName: 'basswood-bim360.tgz', instruction: 'A command that installs with npm' },
];
