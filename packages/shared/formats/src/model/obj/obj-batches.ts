/** Given a file at the triangle limit, three's loader blocks for seconds and takes over 500 MB. */
const TRIANGLES_PER_BATCH = 1000;
/** three's loader would give the faces before the first `usemtl` that statement's material. */
const UNNAMED_MATERIAL = '(unnamed)';

/** Indices from 0, into all of the file's `v` and `vt` statements. */
export interface FaceCorner {
  positionIndex: number;
  uvIndex: number | undefined;
}

/** All of a file's statements of one kind, and the number that each has in the current batch. */
class StatementList {
  readonly statements: string[] = [];
  readonly batchNumbers = new Map<number, number>();

  /** Returns undefined when there is no such statement. A negative `number` counts back from the latest. */
  resolveIndex(number: number): number | undefined {
    const index = number < 0 ? this.statements.length + number : number - 1;
    return index >= 0 && index < this.statements.length ? index : undefined;
  }
}

/** Writes triangles as a series of small OBJ texts, each of which holds the vertices that it uses. */
export class ObjBatchWriter {
  readonly positions = new StatementList();
  readonly uvs = new StatementList();
  readonly texts: string[] = [];
  private materialStatement = `usemtl ${UNNAMED_MATERIAL}`;
  private lines = [this.materialStatement];
  private triangleCount = 0;

  setMaterial(name: string): void {
    this.materialStatement = `usemtl ${name || UNNAMED_MATERIAL}`;
    this.lines.push(this.materialStatement);
  }

  addTriangle(first: FaceCorner, second: FaceCorner, third: FaceCorner): void {
    const statement = `f ${this.addCorner(first)} ${this.addCorner(second)} ${this.addCorner(third)}`;
    this.lines.push(statement);
    if (++this.triangleCount === TRIANGLES_PER_BATCH) this.finishBatch();
  }

  finishBatch(): void {
    if (this.triangleCount > 0) this.texts.push(this.lines.join('\n'));
    this.lines = [this.materialStatement];
    this.triangleCount = 0;
    this.positions.batchNumbers.clear();
    this.uvs.batchNumbers.clear();
  }

  /** Returns the corner as the batch's `f` statement names it. */
  private addCorner({ positionIndex, uvIndex }: FaceCorner): string {
    const positionNumber = this.addStatementOnce(this.positions, positionIndex);
    return uvIndex === undefined
      ? `${positionNumber}`
      : `${positionNumber}/${this.addStatementOnce(this.uvs, uvIndex)}`;
  }

  private addStatementOnce({ statements, batchNumbers }: StatementList, index: number): number {
    const knownNumber = batchNumbers.get(index);
    if (knownNumber !== undefined) return knownNumber;
    this.lines.push(statements[index]);
    batchNumbers.set(index, batchNumbers.size + 1);
    return batchNumbers.size;
  }
}
