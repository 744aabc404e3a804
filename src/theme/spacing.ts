/** Between a screen's edge and its content, in points. As a class it is `px-3`. */
export const GUTTER = 12;
