/** The things in a photo that suggest each mood. A sight under two moods leaves the choice to the light. */
import type { Mood } from '../../music/score/proposal';
import { wordSet } from '../subject/vocabulary';

export const SIGHTS: Record<Mood, ReadonlySet<string>> = {
  happy:
    wordSet(`beach, sunny, sunshine, summer, smile, smiling, laughing, happy, friend, birthday, cake, party, balloon,
    celebration, picnic, sunflower, flower, garden, park, rainbow, fruit, colorful, colourful, market, pool, dog, kite,
    child, children, boy, girl, graduation, pizza`),
  playful:
    wordSet(`dog, puppy, puppies, cat, kitten, monkey, duck, penguin, squirrel, goat, giraffe, zebra, parrot, toy, teddy,
    stuffed, doll, cartoon, drawing, doodle, costume, child, children, kid, toddler, playing, playground, ball, frisbee, kite,
    game, bubble, candy, donut, doughnut, cupcake, snowman, carousel, circus`),
  energetic:
    wordSet(`running, runner, jumping, racing, race, dancing, surfing, surfer, surfboard, skiing, skier, snowboarding,
    snowboarder, skateboard, skateboarder, skateboarding, cycling, cyclist, motorcycle, soccer, football, baseball, basketball,
    tennis, player, sport, stadium, gym, concert, band, guitar, crowd, busy, traffic, intersection, car, city, rocket, launch,
    taxi, bus, truck, jet, airplane, firework, parade`),
  warm: wordSet(`family, mother, father, baby, grandmother, grandfather, hug, hugging, home, cozy, cosy, room, kitchen, fireplace,
    campfire, sofa, couch, blanket, christmas, gift, coffee, tea, cup, bread, soup, food, meal, dinner, breakfast, plate, teddy,
    cottage, cat, portrait`),
  romantic: wordSet(
    `couple, kiss, kissing, wedding, marriage, bride, groom, rose, bouquet, heart, wine, champagne, sunset, vase`,
  ),
  calm: wordSet(`lake, river, pond, sea, ocean, water, waterfall, shore, boat, sailboat, ship, harbor, harbour, field, meadow, hill,
    valley, mountain, forest, tree, landscape, countryside, snow, snowy, sheep, cow, horse, grazing, swan, bird, desert, dune, bed,
    bedroom, sleeping, resting, book, plant, flower`),
  dreamy:
    wordSet(`cloud, sky, sunset, sunrise, dusk, dawn, moon, star, starry, galaxy, galaxies, nebula, space, planet, astronaut,
    aurora, blossom, butterfly, jellyfish, underwater, mist, misty, reflection, floating`),
  nostalgic:
    wordSet(`old, vintage, antique, classic, historic, rusty, train, locomotive, railway, station, tram, clock, autumn,
    barn, village, typewriter, letter, suitcase, ruin`),
  sad: wordSet(`sad, crying, lonely, alone, grave, gravestone, graveyard, cemetery, funeral, rain, rainy, abandoned, broken, wilted,
    wreck`),
  mysterious:
    wordSet(`night, dark, fog, foggy, shadow, silhouette, cave, tunnel, alley, castle, mask, owl, crow, wolf, skull,
    storm, lightning, halloween`),
};
