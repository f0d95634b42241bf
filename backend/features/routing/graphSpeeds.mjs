import { FREE_SPEEDS } from "../traffic/roads.mjs";

function speedTable({ motorway, trunk, primary, secondary, tertiary, street, lane }) {
  const links = [trunk, primary, secondary, tertiary, tertiary];
  return {
    way: [motorway, trunk, primary, secondary, tertiary, street, street, lane],
    link_exiting: links,
    link_turning: links,
    roundabout: [...links, street, street, lane],
    driveway: lane,
    alley: lane,
    parking_aisle: lane,
    "drive-through": lane
  };
}

/** Valhalla's `default_speeds_config`. It tells the three areas apart by how dense their roads are. */
export const graphSpeeds = [
  {
    urban: speedTable(FREE_SPEEDS.city),
    suburban: speedTable(FREE_SPEEDS.suburb),
    rural: speedTable(FREE_SPEEDS.country)
  }
];
