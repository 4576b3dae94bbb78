/** What a classifier's labels mean for a song. It covers Apple's Vision taxonomy and ML Kit's, in lower case with spaces. */

export function wordSet(text: string): ReadonlySet<string> {
  return new Set(text.split(/,\s+/));
}

/** True of too many photos, or of only a part of the subject, to be sung about. */
export const EMPTY_LABELS =
  wordSet(`outdoor, indoor, land, structure, material, liquid, textile, pattern, monochrome, metal,
  wood processed, wood natural, raw glass, container, conveyance, machine, consumer electronics, decoration, housewares,
  mammal, canine, feline, ungulates, arthropods, rodent, vegetation, foliage, water body, frozen, daytime, celestial body,
  recreation, leisure, fun, cool, event, vacation, competition, product, sports equipment, road other, portal, soil, asphalt,
  wall, ceiling, floor, roof, brick, tableware, utensil, drinking glass, wheel, tire, rim, bumper, windshield, twig, branch, petal,
  clothing, outerwear, headgear, footwear, jacket, jeans, denim, shorts, eyeglasses, glasses, sunglasses, optical equipment,
  fur, hair, skin, flesh, muscle, eyelash, ear, mouth, hand, nail, foot, toe, beard, moustache, snout, wing,
  sitting, standing, smile, laugh, dude, model`);

/** Used only when nothing narrower was found. */
export const BROAD_LABELS =
  wordSet(`animal, pet, people, adult, plant, tree, food, cuisine, meal, drink, fruit, vegetable, dessert,
  baked goods, vehicle, automobile, watercraft, aircraft, furniture, table, chair, plate, building, window, door, fence, rock, rocks,
  sport, sports, ballgames, watersport, winter sport, music, musical instrument, string instrument, celebration, ceremony,
  art, toy, insect, reptile, document, paper, sign, sky, blue sky, cloudy, water, grass, room, interior room`);

/** Whoever is in a photo is usually its point. */
export const CREATURES =
  wordSet(`dog, puppy, cat, kitten, horse, bird, rabbit, cow, sheep, duck, swan, deer, bear, elephant, giraffe,
  zebra, lion, tiger, fish, butterfly, baby, child, teen, bride, groom, crowd, musician, singer`);

/** Labels that don't read as "a" or "an" and the label. */
export const NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries({
    adult: 'a person',
    teen: 'a teenager',
    'adult cat': 'a cat',
    automobile: 'a car',
    watercraft: 'a boat',
    'interior room': 'a room',
    'sunset sunrise': 'a sunset',
    'christmas tree': 'a Christmas tree',
    christmas: 'Christmas',
    marriage: 'a wedding',
    cityscape: 'a city',
    cuisine: 'a meal',
    cloudy: 'a cloudy sky',
    sky: 'the sky',
    'night sky': 'the night sky',
    night: 'the night',
    moon: 'the moon',
    sun: 'the sun',
    ocean: 'the sea',
    sea: 'the sea',
  }),
);

export const UNCOUNTED =
  wordSet(`people, food, fast food, fruit, bread, pasta, rice, sushi, soup, cheese, meat, seafood, ice cream,
  chocolate, coffee, tea, wine, beer, juice, water, grass, sand, snow, ice, rain, fog, lightning, furniture, art, music, sport,
  handwriting, graffiti, jewelry, jewellery, luggage, money, cattle, soccer, football, baseball, basketball, rugby, golf, tennis,
  hockey, yoga, surfing, skiing, snowboarding, skating, skateboarding, swimming, cycling, running, hiking, camping, dancing, fishing`);

/** Labels that say where or when, with the words that put a subject there. */
export const SETTINGS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    'on a beach': 'beach',
    'by the sea': 'ocean, sea, shore, coast',
    'on the sand': 'sand, sand dune, dune',
    'by a lake': 'lake',
    'by a river': 'river, creek',
    'by a waterfall': 'waterfall',
    'by the water': 'water',
    'at the pool': 'pool',
    'in a harbour': 'harbour, dock, pier',
    'under the sea': 'underwater, reef, coral reef',
    'in the mountains': 'mountain, glacier, canyon, cliff',
    'in the hills': 'hill',
    'in a forest': 'forest, jungle',
    'in a field': 'field, prairie',
    'on a farm': 'farm, ranch',
    'in the desert': 'desert',
    'in a garden': 'garden',
    'in a park': 'park, playground',
    'on the grass': 'grass',
    'in the snow': 'snow, blizzard',
    'in the rain': 'rain, storm',
    'in the fog': 'fog, haze',
    'in the city': 'cityscape, skyline, skyscraper',
    'in the street': 'street, alley, sidewalk, crosswalk',
    'on the road': 'road',
    'at a station': 'train station',
    'at a stadium': 'stadium',
    'at a concert': 'concert',
    'at a party': 'party',
    'at a wedding': 'wedding, marriage',
    'at a restaurant': 'restaurant',
    'in the kitchen': 'kitchen',
    'at home': 'living room, bedroom, dining room',
    'on a sofa': 'sofa, couch',
    'on a bed': 'bed',
    'at sunset': 'sunset, sunset sunrise',
    'at night': 'night, night sky',
    'under a blue sky': 'blue sky',
  }).flatMap(([setting, labels]) =>
    [...wordSet(labels)].map(label => [label, setting] as const),
  ),
);

/** A description with only these words names nothing to sing about. */
export const VAGUE_WORDS =
  wordSet(`table, tablecloth, cloth, counter, shelf, surface, wall, floor, ground, paper, area, scene,
  person, item, items, object, objects, thing, things, it, them, top, many, several, various, few, lot, variety, collection,
  covered, filled, full, large, small, wooden, black, white, gray, grey, brown, red, yellow, green, blue, pink, colorful`);
