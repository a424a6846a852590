// Everyday words: the people, places and things of a child's day. Regular endings are implied.

export const people = `
  abuela abuelo acrobat actor adult alien angel artist assistant astronaut aunt auntie aunty baby babysitter
  baker ballerina barber barista bestie binman binmen bookworm boss boy bride bridesmaid bro brother bub bubba
  bubbe bubby bubs bud buddy builder butcher captain caregiver carer cashier chap chatterbox cheeky chef child
  childminder children classmate clerk clown coach comedian companion conductor cousin cowboy cowgirl crew
  critic crossing customer dad dada daddy dadi dancer daredevil darling daughter detective director diva
  dragon dude duo educator elder electrician elf elves engineer fairy family farmer father fella firefighter
  fireman firemen folk friend gal gang garbo genie gentleman ghost giant gigi girl gnome goblin godfather
  godmother godparent grammy gramps grampy gran grandad grandchild grandchildren granddad granddaughter
  grandfather grandkid grandma grandmother grandpa grandparent grandpop grandson granny gremlin groom grownup
  guard guest guy hairdresser host hubby human husband infant instructor janitor keeper keyworker kid kiddie
  kiddo king knight lad lady lass librarian lifeguard lola lolo madam magician mailman mam mama mamma mammy
  man mate mayor mechanic meemaw men menace mermaid mimi mister mom momma mommy monster mother mum mumma mummy
  munchkin musician nan nana nani nanna nanny neighbor neighbour nephew newborn niece ninja nonna nonno
  officer oma opa pa pal papa parent partner passenger pastor pawpaw peanut people person pilot pirate plumber
  police policeman pop poppa poppet poppy pops postie postman priest prince princess principal professor queen
  rabbi ranger rascal relative robot sailor santa scarecrow scientist shepherd sheriff shopkeeper sibling
  sidekick sir sis sister sitter snowman snowmen soldier son soul squad staff stepdad stepmom stepmum stranger
  superhero superheroes superstar sweetheart sweetie teacher teen teenager terror thief tia tio toddler tot
  tourist tradie tribe trio triplet troll trooper twin uncle unicorn vampire vet vicar villager visitor waiter
  waitress wife witch wizard woman women yiayia zayde zombie
`;

export const animals = `
  alligator alpaca animal ant anteater antelope ape armadillo axolotl baa baboon badger bat beagle beak bear
  beast beaver bee beetle bird birdie bison brum budgie buffalo bug bull bulldog bumblebee bunny butterfly
  calf calves camel canary capybara cardinal cat caterpillar cattle centipede chameleon cheetah chick chicken
  chimp chimpanzee chipmunk choo chook cicada claw cluck cobweb cockapoo cockatoo cockerel collie corgi cow
  coyote crab creature cricket critter croc crocodile crow cub cuckoo dachshund deer dingo dino dinosaur dog
  doggie doggy dolphin donkey dove dragonfly duck duckling eagle echidna eel elephant elk emu ewe fawn feather
  ferret finch firefly fish flamingo flock foal fox frog frogspawn fur galah gazelle gecko geese gerbil
  giraffe goanna goat goldfish goose gorilla grasshopper greyhound guinea gull guppy hamster hare hawk
  hedgehog hen herd heron hippo hoof horn horse horsey hummingbird husky hyena ibis iguana insect jaguar jay
  jellyfish joey kangaroo kennel kitten kitty koala kookaburra labrador ladybird ladybug lamb leash lemur
  leopard lion lizard llama lobster lorikeet magpie mallard mammoth manatee meerkat mice minibeast mole monkey
  moose mosquito moth mouse mule narwhal naw nee neigh newt octopus orangutan orca ostrich otter owl panda
  parakeet parrot paw peacock pelican penguin pheasant pig pigeon piggy piglet platypus polar poly pony poodle
  porcupine possum puffin pug pup puppy quokka rabbit raccoon rat raven rawr reindeer reptile retriever rex
  rhino ribbit robin roly rooster seagull seahorse seal shark sheep skunk sloth slug snail snake spaniel
  sparrow spider squirrel starfish starling stegosaurus stingray swan tadpole tail terrier tiger toad tortoise
  toucan triceratops trunk turkey turtle vroom wallaby walrus wasp web whale whisker wildlife wing wolves
  wombat woodlice woodlouse woodpecker worm wren yak yeti zebra
`;

export const play = `
  album app audiobook ball ballet balloon band banner baseball basketball bauble bead beanbag bell bicycle
  bike bingo binoculars bitsy block bluey book bouncer bouncy bowling brick bubble bunting busy camera card
  cardboard carousel cartoon castle catch cd chalk channel chess clay cocomelon cokey collage coloring
  colouring comic confetti costume cracker craft crayon crown cube cymbal decoration den dice disco disney doh
  doll dollhouse dolly domino dominoes dough dumpty duplo easel elmo envelope figure figurine fingerprint
  firework flag flashcard flute foam football footie footprint footy fort frame frisbee game gift glitter golf
  goodie goody gruffalo guitar gym gymnastics hammock handprint harmonica hockey hokey hoop hopscotch hula
  humpty incy ink instrument ipad itsy jigsaw jumperoo karaoke karate kazoo keyboard kite lantern lego loom
  lovey macdonald magazine magna magnatile magnet mallet map maraca marble marker mask mat maze mcdonald medal
  mic microphone mobile montessori movie music netball netflix noodle orchestra origami ornament package pad
  paintbrush panto pantomime paper parachute parcel peekaboo peg pen pencil peppa photo photograph piano pic
  picture pikler pinata pinwheel plasticine playdoh playdough playhouse playlist playmat playpen plush plushie
  podcast pokey pom pompom postcard poster posting puppet puzzle racket radio rattle recorder ribbon rocket
  rope roundabout rugby sandbox sandcastle sandpit scissors scooter scrapbook screen seek seesaw selfie sequin
  shaker shovel skateboard skittle sled sledge sleigh slime snowball soccer softball song sorter souvenir
  spade sparkler sprinkler stencil sticker stocking streamer string stuffed stuffie stuffy sword tambourine
  tape teddy tee teepee teether telescope television telly tennis tent ticket tinsel token tonie tower toy
  track trampoline treasure treehouse tricycle trike trophy trumpet tuff tunnel tutu ukulele video violin
  walker wand watercolor watercolour wiggle wincy wreath xylophone yoga youtube zipline
`;

export const places = `
  abbey acorn acre aeroplane air airfield airplane airport aisle algae alley allotment apartment aquarium
  arcade arch arena ashore auditorium autumn avenue backyard bakery balcony bank barbecue barbie barge barn
  basement bay bayou beach bench birch blizzard bloom blossom bluebell boardwalk boat bog bonfire bookshop
  bookstore booth boulder bramble branch breeze bridge brook buggy building bulb bulldozer bungalow bus bush
  buttercup cab cabin cactus cafe cafeteria camper campfire campsite canal canoe canteen canyon capsule car
  caravan carpark carriage carrier carseat cart carwash cathedral cave cedar cement chapel checkout chestnut
  childcare church cinema circus city classroom cliff cloud clover coast college community commute compost
  cone conker coral cottage counter country countryside court courtyard cove crane creche creek crocus
  crosswalk crystal cubby cul curb daffodil daisy dam dandelion daycare deck deli desert dew digger diner dirt
  ditch dock downpour downtown drip driveway dumper dune dust earth east elevator engine entry escalator
  estate eucalyptus excavator factory fairground farm fence fern field fire firetruck flight flower fog
  footpath forest forklift fossil fountain foyer freeway frost galaxy gallery garage garden gate gazebo gorge
  grass gravel greenhouse grocery grotto ground grove gumnut hail hall harbor harbour hay heat heatwave hedge
  helicopter highway hill hole holly home horizon hotel house hut hydrant ice icicle intersection island ivy
  jacaranda jeep jet jetty jungle kayak kerb kinder kindergarten kindy kiosk lagoon lake lamppost landscape
  lane lawn lawnmower leaf leaves letterbox library lighthouse lightning lily lobby lodge lorry mailbox mall
  marina market marsh meadow metro mill minibus minivan mist moon mosque moss motel motorbike motorcycle
  motorway mound mountain mower mud mulch museum neighborhood neighbourhood nettle north nursery oak oasis
  ocean office orchard orchid oval paddock palace pansy park pasture path patio pavement pavilion pebble petal
  petrol picnic pier pine pinecone pit pitch plane planet planetarium platform playground playgroup playroom
  playschool plaza pond pool porch port postbox prairie pram preschool promenade pub puddle pushchair quay
  raft railway rain rainbow raindrop ramp ranch reception reef reserve restaurant rink ripple river road
  rockpool rodeo root rose runway safari salon sanctuary sand scaffold school sea seashell seaside seatbelt
  seaweed seed seedling servo shed shell shelter ship shore shrub shuttle sidewalk siren site sky sleet sling
  slope slush snow snowflake soil south spaceship spring stable stadium stall star station statue stem stone
  storm straw stream street stroller studio stump submarine subway summer sun sunflower sunlight sunrise
  sunset sunshine supermarket suv swamp synagogue taxi temple terrace theater theatre thistle thorn thunder
  thunderstorm tide tire tobaggan toboggan town tractor traffic trailer train tram tree trolley trough truck
  tube tulip turf twig tyre universe ute valley van vehicle veranda verandah village vine volcano wagon
  waterfall wattle weather weed west wharf wheel wheelbarrow willow wind windmill windscreen windshield winter
  wiper wood woodland yard zoo
`;

export const home = `
  aid airer alarm alcove ankle anorak apparatus appliance apron arm armband armchair armful armpit arrow attic
  awning axe babygro backpack backwards bag bandana bangs banister barrel barrette basin basket bassinet bath
  bathers bathroom bathtub battery beaker beanie beard bed bedding bedhead bedroom belly bib bin binky
  blackboard blade blanket blankey blankie blender blind blouse blowout bobble body bodysuit bonnet bookcase
  bookmark bookshelf booster boot booth bottle bouquet bowl box bra bracelet braid brake briefcase broom
  bucket bum bunk butt button cabinet cable cage calendar candle cane canopy canvas cap cape cardboard cardi
  cardigan carpet carton cartwheel ceiling cellar chain chair chalkboard chart cheek chime chimney chin china
  chopstick cloak clock closet cloth clothes clothing clutter coal coaster coat coin colander collar comforter
  commando computer conditioner container cooker cord cork corridor cossie cot cotton couch cradle crate crib
  crockery crumb cubicle cuff cup cupboard curtain cushion cutlery cutter dart deodorant desk detergent diaper
  dimple dining dish dishcloth dishwasher doona door doorbell doormat doorstep doorway drain drawer dresser
  dryer duffel dummy dungarees dustbin dustpan duvet ear earring elastic elbow equipment esky eye eyebrow
  eyelash eyelid fabric face fan fart faucet feet finger fingernail fireplace fist flannel flap flashlight
  flask fleece floatie floaty floor flowerpot foil foot forearm forehead fork freckle freezer fridge fringe
  frock furniture fuzz gadget garbage garland gear gem glass glasses glider globe glove goggles gown gumboot
  gutter hair hairband hairbrush hairclip haircut hairdo hairdryer hairstyle hallway hammer hamper hand
  handbag handkerchief handstand hanger hankie hat hatch head headband headphones heater heel helmet highchair
  hinge hob hood hoodie hoover hose household igloo jacket jammies jar jeans jersey jewel jewellery jewelry
  jug jumper jumpsuit junk kettle key keyring kit kitchen knee knickers knife knives knob knot lace ladder
  ladle lamp lappy laptop lashes latch laundry leather ledge leg leggings leotard lever lid lint lip lipstick
  litter loft loo loofah luggage lunchbox machine mail makeup mantel mantelpiece mattress mesh metal microwave
  mirror mitt mitten mohawk monitor moses moustache mouth mug muslin mustache nail napkin nappy neck necklace
  net newspaper nightie nightlight nook nose notebook oar onesie ottoman outfit oven overalls paci pacifier
  packet padlock pail pajamas palm pan panel pantry pants parka patch pearl pee peeler phone piggyback pigtail
  pillow pillowcase pipe pjs plait plank plaque plastic plate pocket pole poncho ponytail poo poonami poop pot
  potty pouch pulley pullup purse pyjamas quilt rack radiator rag rail railing raincoat rashie receipt
  recliner refrigerator remote rim robe rod romper roof room rubber rubbish rucksack rug ruler rung sack
  sandal sash satchel saucepan saucer scarf scarves screwdriver scrunchie seat self shampoo shawl sheet shelf
  shelves shield shirt shoe shoelace shorts shoulder shutter sieve silk sill silverware singlet sippy skillet
  skirt slat sleepsuit sleeve slipper slot smock sneaker snowsuit soap sock socket sofa somersault soother
  spatula speaker sponge spoon spout stair staircase stairgate steel stereo stool stove strap straw suds suit
  suitcase sunblock suncream sunglasses sunhat sunnies sunscreen sweater sweatshirt swimmers swimsuit table
  tablecloth tablet tank tarp tassel teabag teapot teat teeth thermos thigh thongs thumb tiara tights tile
  timer tin tissue toe toenail togs toilet tongs tongue tool toolbox toot tooth toothbrush toothpaste torch
  towel trackies trainer trainers trash tray trellis tripod trousers tshirt tub tummy tupperware tweezers
  twine umbrella underpants underwear undies uniform urn utensil vase velcro vent vest wall wallet wardrobe
  washcloth water waterproof wee wellie wellies wellington welly whiteboard wick wig window windowsill wire
  wool worktop wrapper wrist yarn zipper
`;
