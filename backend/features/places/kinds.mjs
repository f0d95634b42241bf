// What OpenStreetMap's tags mean to a rider. The first row that fits gives the category, the fame
// from 0 to 1, words that find the place though its name lacks them, and a title for its label.
const KINDS = [
  ["place=city", "town", 0.95],
  ["place=town", "town", 0.8],
  ["place=suburb|borough", "locality", 0.68],
  ["place=quarter|village", "locality", 0.48],
  ["place=neighbourhood|hamlet|locality", "locality", 0.38],
  ["aeroway=aerodrome", "airport", 0.55, "airport havai adda vimana nildana"],
  ["aeroway=terminal", "airport", 0.55, "airport terminal"],
  ["station=subway|light_rail|monorail", "metro", 0.52, "metro station", "Metro Station"],
  ["railway=station|halt", "train", 0.56, "railway station", "Railway Station"],
  ["railway=subway_entrance", "metro", 0.05],
  ["amenity=bus_station", "bus", 0.52, "bus station stop terminal", "Bus Station"],
  ["highway=bus_stop", "bus", 0.25, "bus stop"],
  ["highway=motorway|trunk|primary", "road", 0.48],
  ["highway=secondary|pedestrian", "road", 0.38],
  ["highway=tertiary", "road", 0.26],
  ["highway=residential|unclassified|living_street|service|road|\\w+_link", "road", 0.1],
  ["amenity=hospital", "hospital", 0.36, "hospital"],
  ["amenity=clinic|doctors|dentist", "hospital", 0.14, "clinic"],
  ["amenity=pharmacy", "shopping", 0.12, "pharmacy medical"],
  ["amenity=university|college", "education", 0.42, "college university"],
  ["amenity=school|kindergarten", "education", 0.2, "school"],
  ["shop=mall", "shopping", 0.52, "mall"],
  ["amenity=marketplace", "shopping", 0.4, "market"],
  ["amenity=restaurant|fast_food|food_court", "food", 0.14, "restaurant hotel"],
  ["amenity=cafe|ice_cream", "food", 0.14, "cafe"],
  ["amenity=bar|pub", "food", 0.14, "bar pub"],
  ["tourism=hotel|guest_house|hostel|motel", "hotel", 0.28, "hotel"],
  ["amenity=place_of_worship", "worship", 0.24],
  ["tourism=attraction|museum|zoo|theme_park|gallery|viewpoint", "landmark", 0.48],
  ["leisure=stadium", "landmark", 0.48, "stadium"],
  ["leisure=park|garden|nature_reserve|golf_course", "park", 0.26, "park"],
  ["natural=water", "park", 0.28, "lake"],
  ["amenity=cinema|theatre", "landmark", 0.32, "cinema"],
  ["natural=peak|beach", "landmark", 0.36],
  ["historic=.+", "landmark", 0.3],
  ["junction=.+", "landmark", 0.36, "junction signal circle"],
  ["highway=traffic_signals|motorway_junction", "landmark", 0.3, "junction signal"],
  ["amenity=fuel", "other", 0.16, "petrol pump bunk"],
  ["amenity=bank|atm", "other", 0.12, "bank atm"],
  ["amenity=police", "other", 0.24, "police station"],
  ["shop=.+", "shopping", 0.1],
  ["landuse=retail", "shopping", 0.28],
  ["power=.+", "other", 0.02],
  ["name=.*(Tech|Technology|Business|IT) ?([Pp]ark|Village)", "office", 0.48, "office"],
  ["landuse=commercial|industrial", "office", 0.3, "office"],
  ["office=.+", "office", 0.2, "office"],
  ["landuse=residential", "home", 0.22, "apartments"],
  ["building=apartments|residential|house", "home", 0.18, "apartments"],
  ["bus=yes", "bus", 0.2, "bus stop"]
].map(([rule, category, fame, words = "", title]) => {
  const [key, values] = rule.split("=");
  return {
    key,
    values: new RegExp(`^(${values})$`),
    category,
    fame,
    title,
    words: words.match(/\w+/g) ?? []
  };
});

const NAME_TAG =
  /^((alt|old|short|official|int|loc)_name|name(:(en|hi|kn|ta|te|ml|mr|bn|gu|pa|or|as|ur))?|brand|iata)$/;
// Leaves room for "Near …" and a locality within the length of a booking's label.
const LONGEST_LABEL = 120;
// Parts of something else, such as a platform or a border.
const NOT_A_PLACE = [
  "public_transport",
  "railway",
  "highway",
  "boundary",
  "waterway",
  "aeroway",
  "construction"
];
const ANY_OTHER = { category: "other", fame: 0.14, words: [] };

const nameOf = (tags) =>
  (tags["name:en"] ?? tags.name)
    ?.split(";")[0]
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

export function kindOf(tags) {
  if (!nameOf(tags)) return null;
  const kind = KINDS.find(({ key, values }) => key in tags && values.test(tags[key]));
  return kind ?? (NOT_A_PLACE.some((key) => key in tags) ? null : ANY_OTHER);
}

/** The categories that someone who types "hospital" or "metro" is after. */
export const categoriesCalled = (word) =>
  KINDS.filter(({ category, words }) => category !== "other" && (words[0] === word || category === word)).map(
    ({ category }) => category
  );

/** Stations are mapped under the bare name of their locality, which would not do on a booking. */
export function labelOf(tags, { title }) {
  const name = nameOf(tags).slice(0, LONGEST_LABEL).toWellFormed();
  return title && !/station|metro|\bbus|stand|termin|depot|ttmc/i.test(name) ? `${name} ${title}` : name;
}

/** A bus stop's `loc_name` is often that of the whole area. */
export const namesOf = (tags) =>
  Object.keys(tags)
    .filter((key) => NAME_TAG.test(key) && !(key === "loc_name" && (tags.bus || tags.highway === "bus_stop")))
    .flatMap((key) => tags[key].split(";"));

/** Mappers link, translate and outline the places that people know. */
export function fameOf(tags, kind, metresAcross) {
  const translations = Object.keys(tags).filter((key) => /^name:\w\w$/.test(key)).length;
  return (
    kind.fame +
    (tags.wikidata || tags.wikipedia ? 0.25 * (1 - kind.fame) : 0) +
    (tags.iata ? 0.35 : 0) +
    (tags.capital ? 0.05 : 0) +
    Math.min(0.06, translations * 0.015) +
    Math.min(0.2, metresAcross / (kind.category === "road" ? 25_000 : 4000))
  );
}
