// The clear text encoding of ISO 10303-21.

/** An encoded attribute, a list of them, or null for an unset one. */
export type StepValue = string | null | StepValue[];

/** Appends an entity instance, and returns the reference to it. */
export type AddEntity = (type: string, attributes: StepValue[]) => string;

export function encodeReal(value: number): string {
  return value.toFixed(9).replace(/0+$/, '');
}

function encodeCodePoint(character: string): string {
  const hex = character.codePointAt(0)!.toString(16).toUpperCase();
  return hex.length <= 4 ? `\\X2\\${hex.padStart(4, '0')}\\X0\\` : `\\X4\\${hex.padStart(8, '0')}\\X0\\`;
}

export function encodeText(text: string): string {
  return `'${text.replace(/['\\]/g, '$&$&').replace(/[^ -~]/gu, encodeCodePoint)}'`;
}

function encodeValue(value: StepValue): string {
  return Array.isArray(value) ? `(${value.map(encodeValue).join(',')})` : (value ?? '$');
}

export function writeStepFile(
  name: string,
  timestamp: Date,
  addEntities: (addEntity: AddEntity) => void,
): string {
  const lines = [
    'ISO-10303-21;',
    'HEADER;',
    "FILE_DESCRIPTION(('ViewDefinition [DesignTransferView]'),'2;1');",
    `FILE_NAME(${encodeText(name)},'${timestamp.toISOString().slice(0, 19)}',(''),(''),'Basswood','Basswood','');`,
    "FILE_SCHEMA(('IFC4'));",
    'ENDSEC;',
    'DATA;',
  ];
  let entityCount = 0;
  addEntities((type, attributes) => {
    const reference = `#${++entityCount}`;
    lines.push(`${reference}=${type.toUpperCase()}${encodeValue(attributes)};`);
    return reference;
  });
  return lines.concat('ENDSEC;', 'END-ISO-10303-21;', '').join('\n');
}
