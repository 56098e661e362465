// The stable entry points. Everything else is imported by directory, such as `@basswood/core/tools`.
export { changeBetween } from './compare';
export { evaluateOption, type OptionSolid } from './kernel';
export { programOf } from './program';
export type { Volume } from './records';
export { sectionOf } from './section';
export { sunPosition } from './sun';
export { parseLength } from './units';
