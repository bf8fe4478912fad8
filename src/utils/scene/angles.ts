// Scenes store clockwise radians. Controls show counterclockwise degrees.

export function convertAngleToDegrees(angle: number): number {
  const normalizedAngle = Math.atan2(-Math.sin(angle), Math.cos(angle));
  return Math.round((normalizedAngle * 180) / Math.PI);
}

export function convertDegreesToAngle(degrees: number): number {
  // A subtraction, unlike a negation, never yields -0, which JSON cannot store.
  return ((0 - degrees) * Math.PI) / 180;
}
