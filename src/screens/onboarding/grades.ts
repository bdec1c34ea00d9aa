export const GRADES = [9, 10, 11, 12];
