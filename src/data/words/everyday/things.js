// Everyday words: the people, places and things of a child's day. Regular endings are implied.

export const people = `
  adult aunt auntie aunty baby babysitter bestie boy bro brother bub bubba bubby bud buddy carer caregiver child
  children childminder classmate coach cousin crew dad dada daddy daughter dude educator family father fella folk
  friend gal gang gentleman girl godfather godmother godparent gramps gran grandad granddad grandma grandmother
  grandfather grandpa grandparent granny grammy grownup guest guy host human husband hubby kid kiddo kiddie lad
  lady lass madam mam mama mamma mammy man men mate mister mom momma mommy mother mum mumma mummy nan nana nanna
  nanny neighbour neighbor nephew newborn niece nonna nonno oma opa abuela abuelo pa pal papa parent partner
  people person pop poppy relative sibling sir sis sister sitter son soul staff stranger sweetheart sweetie teacher
  teen teenager toddler tot triplet twin uncle visitor wife woman women keyworker infant darling poppet munchkin
  artist assistant astronaut baker ballerina barber barista binman binmen builder butcher captain cashier chef
  clown conductor cowboy customer detective engineer farmer firefighter fireman firemen guard hairdresser
  instructor keeper king librarian lifeguard magician mailman mechanic musician officer passenger pilot pirate
  plumber police policeman postie postman prince princess queen ranger scientist shopkeeper soldier superhero
  superheroes superstar waiter waitress wizard witch angel elf elves fairy ghost goblin gnome knight mermaid
  monster ninja robot santa snowman snowmen troll unicorn vampire zombie alien dragon diva boss critic thief
  rascal terror trooper gremlin menace chatterbox bookworm daredevil shepherd scarecrow garbo tradie electrician
`;

export const animals = `
  alligator alpaca animal ant ape badger bat bear beaver bee beetle bird birdie budgie buffalo bug bull bumblebee
  bunny butterfly calf calves camel cat caterpillar cheetah chick chicken chimp chipmunk chook cockatoo cow crab
  creature cricket critter crocodile croc crow cub deer dino dinosaur dog doggy doggie dolphin donkey dove
  dragonfly duck duckling eagle echidna eel elephant emu ferret firefly fish flamingo foal fox frog frogspawn
  galah gecko gerbil giraffe goanna goat goldfish goose geese gorilla grasshopper guinea gull hamster hare hawk
  hedgehog hen heron hippo horse horsey hummingbird ibis insect jellyfish joey kangaroo kitten kitty koala
  kookaburra labrador ladybird ladybug lamb lemur leopard lion lizard llama lobster lorikeet magpie meerkat
  minibeast mole monkey moose mosquito moth mouse mice newt octopus ostrich otter owl panda parrot peacock pelican
  penguin pig piggy piglet pigeon platypus polar pony poodle possum pup puppy rabbit raccoon rat reindeer reptile
  rex rhino robin rooster seagull seahorse seal shark sheep skunk sloth slug snail snake sparrow spider squirrel
  starfish stegosaurus stingray swan tadpole tiger toad tortoise triceratops turkey turtle wallaby walrus wasp
  whale wolves wombat woodlouse woodlice woodpecker worm zebra paw tail wing beak feather fur whisker claw horn
  trunk hoof baa ribbit cluck neigh rawr vroom choo brum nee naw wildlife kennel leash web cobweb roly poly
`;

export const play = `
  album app ball ballet balloon band banner baseball basketball bead beanbag bell bike bicycle bingo binoculars
  block book bouncer bouncy bowling brick bubble camera card cardboard carousel cartoon castle catch cd chalk
  channel chess clay collage comic confetti costume craft crayon crown cube cymbal den dice disco doll dollhouse
  dolly domino dominoes dough duplo easel figure figurine firework flag flashcard flute foam football footy footie
  fort frame frisbee game gift glitter golf guitar gym gymnastics hammock handprint footprint fingerprint harmonica
  hockey hoop hopscotch hula ink instrument ipad jigsaw jumperoo karaoke karate kazoo keyboard kite lantern lego
  loom lovey magazine magnet magna magnatile mallet map maraca marble marker mask mat maze medal microphone mic
  mobile movie music netflix noodle orchestra origami pad panto pantomime paintbrush paper parachute peekaboo peg
  pen pencil photo photograph piano pic picture pinata pinwheel plasticine playdough playdoh doh playmat playpen
  playhouse plush plushie podcast pom pompom poster puppet puzzle racket radio rattle recorder ribbon rocket rope
  roundabout rugby sandbox sandcastle sandpit scissors scooter scrapbook screen seek seesaw selfie sequin shaker
  shovel skateboard skittle sled sledge sleigh slime snowball soccer song sorter spade sparkler sprinkler stencil
  sticker streamer string stuffie stuffy stuffed sword tambourine tape teddy teepee teether telescope television
  telly tennis tent ticket tinsel token tonie tower toy track trampoline treasure treehouse tricycle trike trophy
  trumpet tunnel tutu ukulele video violin walker wand watercolour watercolor xylophone yoga youtube zipline
  peppa bluey elmo cocomelon gruffalo disney wiggle incy wincy itsy bitsy humpty dumpty hokey cokey pokey macdonald
  mcdonald pikler montessori tuff busy posting colouring coloring netball softball tee frisbee playlist audiobook
  bauble ornament decoration stocking wreath bunting cracker goodie goody souvenir postcard envelope parcel package
`;

export const places = `
  airport aisle allotment alley apartment aquarium arcade avenue backyard bakery balcony bank barn basement bay
  beach bench boardwalk bookshop bookstore bridge building bush cabin cafe cafeteria campsite canal carpark
  cathedral cave checkout childcare church cinema circus city classroom cliff coast college community cottage
  counter country countryside court courtyard creche creek cubby curb dam daycare deck deli desert diner dock
  downtown driveway dune elevator entry escalator factory fairground farm fence field footpath forest fountain
  gallery garage garden gate greenhouse grocery ground hall harbour harbor highway hill home hotel house hut
  island jetty jungle kerb kinder kindergarten kindy lake lane lawn library lighthouse lobby mall marina market
  meadow mosque motorway mountain museum neighbourhood neighborhood nursery oasis ocean office orchard paddock
  palace park path patio pavement pier pitch platform playground playgroup playroom playschool plaza pond pool
  porch preschool promenade pub ramp reception reserve restaurant river road rockpool sanctuary school sea seaside
  shed shelter shore sidewalk site slope stable stadium stall station stream street studio supermarket synagogue
  temple terrace theatre theater town valley veranda verandah village waterfall wood woodland yard zoo safari
  aeroplane airplane boat buggy bulldozer bus cab camper canoe capsule car caravan carriage carrier cart carseat
  cement crane digger dumper engine excavator firetruck flight forklift helicopter jeep jet kayak lorry metro
  motorbike motorcycle mower lawnmower plane pram pushchair railway ship siren sling spaceship stroller submarine
  subway taxi tire tyre tractor traffic trailer train tram trolley truck tube ute van vehicle wagon wheel
  wheelbarrow windscreen windshield wiper seatbelt commute carwash petrol mailbox postbox letterbox lamppost statue
  acorn air autumn blossom bloom bluebell bonfire boulder branch breeze bulb buttercup cactus campfire chestnut
  clover cloud compost cone conker daffodil daisy dandelion dew dirt drip dust earth fern fire flower fog frost
  grass gravel hay heat heatwave hedge hole ice icicle leaf leaves lightning moon moss mud mulch oak pebble petal
  pine pinecone planet puddle rain rainbow raindrop root rose sand seashell seaweed seed seedling shell sky snow
  snowflake soil spring star stone storm stump summer sun sunflower sunlight sunrise sunset sunshine thunder
  thunderstorm tide tree tulip twig weather weed wind winter gumnut downpour picnic barbecue barbie north south
  east west
`;

export const home = `
  alarm appliance armchair backpack bag banister basin basket bassinet bath bathroom bathtub battery beaker bed
  bedding bedroom bin binky blanket blankie blankey blender blind bookcase bookshelf booster bottle bowl box broom
  bucket button cabinet cable calendar candle cap carpet carton ceiling chain chair chart chimney chopstick clock
  closet cloth coaster coin colander comforter computer container cord cot couch cradle crate crib crumb cup
  cupboard curtain cushion cutlery cutter desk dining dish dishwasher door doorbell doorway doorstep drain drawer
  dresser dryer dummy dustpan duvet equipment faucet fireplace flannel flashlight flask floor flowerpot foil
  fork freezer fridge furniture garbage glass hairbrush hairdryer hallway hammer hamper hanger headphones heater
  highchair hoover hose household jar jug junk kettle key kit kitchen knife knives knob ladder ladle lamp laptop
  latch laundry lid litter loo lunchbox luggage machine mail mattress metal microwave mirror mitt monitor moses mug
  muslin nail napkin newspaper nightlight notebook ottoman oven paci pacifier packet pail pan pantry peeler phone
  pillow pipe plastic plate pole pot potty pouch purse quilt rack radiator rag rail receipt remote roof room
  rubber rubbish rug ruler sack saucepan saucer screwdriver seat shampoo conditioner sheet shelf shelves sieve
  sippy soap sofa soother spatula speaker sponge spoon spout stair staircase stool stove straw suds suitcase
  sunscreen suncream sunblock table tablecloth tablet tank teapot teat thermos tile timer tin tissue toilet tongs
  tool toolbox toothbrush toothpaste torch towel trash tray tub tupperware umbrella utensil vase wall wallet
  wardrobe washcloth water window windowsill wire wool wrapper yarn cotton fabric velcro flap lever slot strap
  apron babygro backwards bandana bathers beanie bib bodysuit bonnet boot bracelet braid cape cardi cardigan
  clothes clothing coat collar cuff diaper dungarees earring fleece frock gear gown glove goggles gumboot handbag
  hat headband heel helmet hood hoodie jacket jammies jeans jersey jewellery jewelry jumper jumpsuit knickers lace
  leggings leotard lipstick makeup mitten nappy necklace nightie onesie outfit overalls pajamas pants pjs pocket
  poncho pullup pyjamas raincoat robe romper sandal scarf scarves shirt shoe shoelace shorts singlet skirt
  sleepsuit sleeve slipper smock sneaker snowsuit sock suit sunglasses sunhat sunnies sweater sweatshirt swimmers
  swimsuit tiara tights togs trainer trousers tshirt undies underpants underwear uniform vest waterproof wellie
  wellies welly wellington wig zipper glasses armband floatie floaty bobble hairband hairclip scrunchie
  hair haircut hairdo hairstyle bangs fringe pigtail ponytail plait beard moustache mustache mohawk eyebrow eyelash
  lashes dimple freckle fist palm forearm thigh body self piggyback somersault cartwheel handstand commando
  head forehead face cheek chin eye ear nose mouth lip tongue tooth teeth neck shoulder arm elbow wrist hand finger
  thumb tummy belly bum butt leg knee ankle foot feet toe poo poop wee pee fart toot blowout poonami bedhead
`;
