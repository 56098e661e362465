import { mergeBoxes, type Box } from './box';

/** How many items are looked at to choose a split. */
const SPLIT_SAMPLE_COUNT = 12;

/** A leaf has an `item`; a branch has both children. */
interface TreeNode<Item> {
  box: Box;
  item: Item | null;
  left: TreeNode<Item> | null;
  right: TreeNode<Item> | null;
  count: number;
  /** Insertions alone make a tree lopsided, so a subtree that grows past this count is rebuilt. */
  maxCount: number;
}

/**
 * Splits at the middle of whichever of the six box coordinates varies most. Unlike a split by centers, this
 * also separates a large slab from the small volumes that stand on it, so it does not inflate their branches.
 */
function partitionItems<Item extends { box: Box }>(items: Item[]): [Item[], Item[]] {
  const stride = Math.ceil(items.length / SPLIT_SAMPLE_COUNT);
  let splitCoordinate = 0;
  let splitValue = 0;
  let maxSpread = -1;
  for (let coordinate = 0; coordinate < 6; coordinate++) {
    let min = items[0].box[coordinate];
    let max = min;
    for (let index = stride; index < items.length; index += stride) {
      const value = items[index].box[coordinate];
      if (value < min) min = value;
      else if (value > max) max = value;
    }
    if (max - min <= maxSpread) continue;
    maxSpread = max - min;
    splitCoordinate = coordinate;
    splitValue = (min + max) / 2;
  }
  const low: Item[] = [];
  const high: Item[] = [];
  for (let index = 0; index < items.length; index++) {
    (items[index].box[splitCoordinate] < splitValue ? low : high).push(items[index]);
  }
  if (low.length > 0 && high.length > 0) return [low, high];
  return [items.slice(0, items.length >> 1), items.slice(items.length >> 1)];
}

function createLeaf<Item extends { box: Box }>(item: Item): TreeNode<Item> {
  return { box: item.box, item, left: null, right: null, count: 1, maxCount: 1 };
}

function createBranch<Item>(left: TreeNode<Item>, right: TreeNode<Item>): TreeNode<Item> {
  const count = left.count + right.count;
  return { box: mergeBoxes(left.box, right.box), item: null, left, right, count, maxCount: 2 * count };
}

function buildNode<Item extends { box: Box }>(items: Item[]): TreeNode<Item> {
  if (items.length === 1) return createLeaf(items[0]);
  if (items.length === 2) return createBranch(createLeaf(items[0]), createLeaf(items[1]));
  const halves = partitionItems(items);
  return createBranch(buildNode(halves[0]), buildNode(halves[1]));
}

function collectItems<Item>(node: TreeNode<Item>, acceptsBox: (box: Box) => boolean, items: Item[]): Item[] {
  if (!acceptsBox(node.box)) return items;
  if (node.item) items.push(node.item);
  else collectItems(node.right!, acceptsBox, collectItems(node.left!, acceptsBox, items));
  return items;
}

/**
 * The search of `collectItems` without its callback: finding neighbors is the kernel's most frequent query.
 */
function collectOverlapping<Item>(root: TreeNode<Item>, query: Box, items: Item[]): void {
  const { 0: minX, 1: minY, 2: minZ, 3: maxX, 4: maxY, 5: maxZ } = query;
  const stack = [root];
  for (let depth = 0; depth >= 0;) {
    const node = stack[depth--];
    const { box } = node;
    if (box[2] > maxZ || box[5] < minZ || box[0] > maxX || box[3] < minX || box[1] > maxY || box[4] < minY)
      continue;
    if (node.item) {
      items.push(node.item);
    } else {
      stack[++depth] = node.right!;
      stack[++depth] = node.left!;
    }
  }
}

function measureHalfArea(box: Box): number {
  const width = box[3] - box[0];
  const depth = box[4] - box[1];
  return width * depth + (width + depth) * (box[5] - box[2]);
}

function measureInsertionCost({ box }: TreeNode<unknown>, addedBox: Box): number {
  const mergedArea = measureHalfArea(mergeBoxes(box, addedBox));
  // The enlargement decides; the small share of the whole area prefers the tighter of two enclosing boxes.
  return mergedArea - 0.99 * measureHalfArea(box);
}

function refitBranch<Item>(node: TreeNode<Item>): TreeNode<Item> {
  node.box = mergeBoxes(node.left!.box, node.right!.box);
  node.count = node.left!.count + node.right!.count;
  return node;
}

function insertItem<Item extends { box: Box }>(node: TreeNode<Item>, item: Item): TreeNode<Item> {
  if (node.count >= node.maxCount) return buildNode(collectItems(node, () => true, [item]));
  const isLeftCheaper =
    measureInsertionCost(node.left!, item.box) < measureInsertionCost(node.right!, item.box);
  if (isLeftCheaper) node.left = insertItem(node.left!, item);
  else node.right = insertItem(node.right!, item);
  return refitBranch(node);
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] <= inner[2] &&
    outer[3] >= inner[3] &&
    outer[4] >= inner[4] &&
    outer[5] >= inner[5]
  );
}

function removeItem<Item extends { box: Box }>(node: TreeNode<Item>, item: Item): TreeNode<Item> | null {
  if (node.item) return node.item === item ? null : node;
  if (!containsBox(node.box, item.box)) return node;
  node.left = removeItem(node.left!, item);
  node.right = removeItem(node.right!, item);
  if (!node.left || !node.right) return node.left ?? node.right;
  return node.left.count + node.right.count < node.count ? refitBranch(node) : node;
}

/** A bounding-volume hierarchy that follows insertions and removals. An item's box must not change. */
export class BoxTree<Item extends { box: Box }> {
  private root: TreeNode<Item> | null = null;

  get box(): Box | null {
    return this.root?.box ?? null;
  }

  get count(): number {
    return this.root?.count ?? 0;
  }

  insertItems(items: Item[]): void {
    if (items.length > this.count / 4) this.root = buildNode(this.listItems().concat(items));
    else for (const item of items) this.root = insertItem(this.root!, item);
  }

  removeItem(item: Item): void {
    this.root = this.root && removeItem(this.root, item);
  }

  /** Returns every item, with near items close together. */
  listItems(): Item[] {
    return this.findItems(() => true);
  }

  /** `acceptsBox` must also accept every box that contains an accepted box. */
  findItems(acceptsBox: (box: Box) => boolean): Item[] {
    return this.root ? collectItems(this.root, acceptsBox, []) : [];
  }

  /** Appends the items that overlap or touch `box` to `items`. */
  findOverlapping(box: Box, items: Item[] = []): Item[] {
    if (this.root) collectOverlapping(this.root, box, items);
    return items;
  }
}
