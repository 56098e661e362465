import { completeTask } from '@basswood/core/tasks';
import { computeCoordinateBounds } from '@basswood/formats/geometry';
import { readIfc, writeIfc } from '@basswood/formats/ifc';
import { listRevisionObjects } from '@basswood/formats/revision';
import { expect, test } from 'vitest';
import { createTestVolume } from '../support/buildings';
import { measureMeshVolume } from '../support/mesh';
import { createAsymmetricModel, matchLengths } from '../support/plugin-model';

/** As authoring tools save it: IFC2X3, in millimetres, with nested placements and a separate opening. */
const WALL_WITH_OPENING = `ISO-10303-21;
HEADER;
FILE_DESCRIPTION((''),'2;1');
FILE_NAME('','',(''),(''),'','','');
FILE_SCHEMA(('IFC2X3'));
ENDSEC;
DATA;
#1=IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.);
#2=IFCUNITASSIGNMENT((#1));
#3=IFCCARTESIANPOINT((0.,0.,0.));
#4=IFCAXIS2PLACEMENT3D(#3,$,$);
#5=IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,0.01,#4,$);
#6=IFCPROJECT('0000000000000000000001',$,'Project',$,$,$,$,(#5),#2);
#7=IFCDIRECTION((0.,0.,1.));
#8=IFCCARTESIANPOINT((2500.,100.));
#9=IFCAXIS2PLACEMENT2D(#8,$);
#10=IFCCARTESIANPOINT((1000.,2000.,500.));
#11=IFCAXIS2PLACEMENT3D(#10,$,$);
#12=IFCLOCALPLACEMENT($,#11);
#13=IFCRECTANGLEPROFILEDEF(.AREA.,$,#9,5000.,200.);
#14=IFCEXTRUDEDAREASOLID(#13,#4,#7,3000.);
#15=IFCSHAPEREPRESENTATION(#5,'Body','SweptSolid',(#14));
#16=IFCPRODUCTDEFINITIONSHAPE($,$,(#15));
#17=IFCWALLSTANDARDCASE('0000000000000000000002',$,'V\\X2\\00E4\\X0\\gg',$,$,#12,#16,'318204');
#18=IFCLOCALPLACEMENT(#12,#4);
#19=IFCRECTANGLEPROFILEDEF(.AREA.,$,#9,1000.,400.);
#20=IFCEXTRUDEDAREASOLID(#19,#4,#7,2000.);
#21=IFCSHAPEREPRESENTATION(#5,'Body','SweptSolid',(#20));
#22=IFCPRODUCTDEFINITIONSHAPE($,$,(#21));
#23=IFCOPENINGELEMENT('0000000000000000000003',$,$,$,$,#18,#22,$);
#24=IFCRELVOIDSELEMENT('0000000000000000000004',$,$,$,#17,#23);
ENDSEC;
END-ISO-10303-21;
`;

function writeObjects(objects) {
  return Buffer.from(writeIfc({ sceneId: 'scene', number: 4, optionName: 'Option A', objects }, new Date()));
}

function measureObject({ vertices, triangles }) {
  const { min, max } = computeCoordinateBounds(vertices);
  return [...min, ...max, measureMeshVolume({ positions: vertices, indices: triangles })];
}

test('a wall in millimetres is read in metres, with Z up and its opening cut', async () => {
  const objects = await readIfc(Buffer.from(WALL_WITH_OPENING));
  expect(objects).toMatchObject([{ name: 'Vägg', hint: 'wall', sourceRevision: 0 }]);
  expect(measureObject(objects[0])).toEqual(matchLengths([1, 2, 0.5, 6, 2.2, 3.5, 2.6]));
});

test('written objects are read back with their tags, bounds and volumes', async () => {
  const objects = completeTask(listRevisionObjects(createAsymmetricModel(), []));
  const entries = (await readIfc(writeObjects(objects))).map((object) => [
    object.sourceId,
    measureObject(object),
  ]);
  expect(Object.fromEntries(entries)).toEqual(
    Object.fromEntries(objects.map((object) => [object.id, matchLengths(measureObject(object))])),
  );
});

test('a name with quotes, backslashes and other scripts stays text', async () => {
  const name = "O'Neill'); \\ Ääni 塔 🏠";
  const objects = completeTask(listRevisionObjects([createTestVolume({ name })], []));
  expect(await readIfc(writeObjects(objects))).toMatchObject([{ name }]);
});

test.each([
  ['a truncated file', WALL_WITH_OPENING.slice(0, -120)],
  ['another format', '%PDF-1.7'],
])('%s is refused', async (_label, text) => {
  await expect(readIfc(Buffer.from(text))).rejects.toThrow('This is not a complete IFC file.');
});
