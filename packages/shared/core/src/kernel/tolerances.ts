// Every length is in metres. docs/kernel.md explains how they work together.

/** The upper limit of a volume's virtual growth, which decides between coplanar faces. */
export const MAX_GROWTH = 1e-5;

/** Volumes this close are in contact, and faces this close are flush. It exceeds the growth of any two volumes. */
export const CONTACT_TOLERANCE = 2.5 * MAX_GROWTH;

/** Planes that meet at a smaller angle, in radians, count as parallel: growth applies only between those. */
export const PARALLEL_TOLERANCE = 0.004;

/** A line that would cut a thinner sliver from a polygon does not cut it. */
export const CLIP_TOLERANCE = 1e-6;

/** An upper bound of the rounding error in a plane's offset, for each metre of distance from the origin. */
export const RELATIVE_ROUNDING_ERROR = 1e-14;
