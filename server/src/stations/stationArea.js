export function registerStationArea() {}
