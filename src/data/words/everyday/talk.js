// Everyday words: grammar, actions and descriptions. Regular endings (-s, -ed, -ing, -er, -ly, -y) are implied.

export const smallWords = `
  a an the and or but so if then than that this these those there here i me my mine myself we us our ours
  ourselves you your yours yourself he him his himself she her hers herself it itself they them their theirs
  themselves themself who whom whose which what whatever whoever when whenever where wherever why how however 's
  am is are was were be been being do does did done has have had can could will would should may might must not
  no yes nope yep yeah none nor neither either both all any some each every few many much more most less least
  several such same other another else own enough only just even also too very quite rather really almost nearly
  about above across after afterwards afterward against along alongside amid among around round as at away back
  before behind below beneath beside besides between beyond by despite down downstairs during except for forth
  forward from in indoors inside instead into like near nearby next of off on onto opposite out outdoors outside
  over past per plus since through throughout to together toward towards under underneath unless until up upon
  upstairs upside via versus vs with within without while whilst whether though although because yet still again
  ago already always never ever often sometimes once twice soon now later today tonight tomorrow yesterday anyway
  anymore anyone anybody anything anywhere everyone everybody everything everywhere someone somebody something
  somewhere somehow nobody nothing nowhere meanwhile otherwise maybe perhaps please thanks thank sorry hello hi
  hey hiya bye goodbye goodnight oh ooh uh ah aw aww wow whoa woo yay hooray hurrah hurray oops whoops ha haha
  hahaha hehe lol omg ugh yum yuck phew shh ta ok um hmm eek boo whee ish etc aka btw tbh x xx xxx am pm o oclock
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
  eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand million billion dozen
  zillion first second third fourth fifth sixth seventh eighth ninth tenth hundredth millionth umpteenth last half
  halves halfway quarter double triple single couple pair lot load heap ton tonne bit plenty percent degrees
  backward backwards sideways ahead apart aside aloud alone overnight overhead underwater approx approximately
  monday tuesday wednesday thursday friday saturday sunday january february march april june july august
  september october november december minute sec hour day week fortnight month year weekend weekday morning noon
  midday afternoon arvo evening night midnight dawn dusk time moment date o'clock mr mrs ms miss mid non pre post
  b c d e f g h j k l m n p q s t y z abc lo dd ds nct tv dvd diy blw ebm bbq pb pbj ymca usa uk nyc pj ft
`;

export const actions = `
  abandon accept accompany achieve act add admire admit adopt adore agree aim allow amaze amuse announce annoy
  answer apologise apologize appear applaud appoint approach approve argue arrange arrive ask assemble assist
  attach attack attempt attend babble babysit bake balance ban bang bark barge bash bat bathe batter beam beat
  beep befriend beg begin began begun behave believe bellow belong belt bend bent bite bitten blame blast bless
  blink blow blew blown board bob boil bolt bond bonk boogie book boop bop borrow boss bounce bow break broke
  broken bribe bring brought browse brush buckle build built bump bundle burp burrow burst bury buy bought buzz
  cackle call camp cancel capture care carry carve catch caught celebrate chant change charge charm chase chat
  chatter cheat check cheer chew chill chirp choose chose chosen chomp chop chuck chuckle claim clamber clap clean
  clear click climb cling clung clip close clutch coax collapse collect colour color comb combine come came
  comfort commentate complain complete concentrate conduct confess confiscate confuse conk conquer consider
  construct continue convince coo cook cope copy correct cost count cover crack cram crash crawl create creep
  crept cross crouch crumble crunch crush cruise cry cuddle curl cut cycle dab dance dangle dare dash decide
  declare decline decorate dedicate deliver demand demolish demonstrate describe deserve design destroy devour
  dig dug dip direct disappear discover discuss display distract ditch dive dodge donate doodle doze drag drape
  draw drew drawn dream dreamt drench dress drift drink drank drive drove driven drop drum dry dump dunk earn
  eat ate eaten echo empty encourage end enjoy enter entertain escape examine exchange excite exhaust expect
  experiment explain explode explore express face facetime fall fell fallen fascinate fasten feed fed feel felt
  fetch fiddle fight fought figure fill film find found finish fit fix flap flash flatten flick fling flung flip
  flirt float flood flop flush fly flew flown focus fold follow force forget forgot forgotten forgive free freeze
  froze frozen frighten frown fry fuss gallop gasp gather gaze get got gotten giggle give gave given glare glide
  glow glue gnaw go went gone gobble grab graduate grasp greet grin grip groan grow grew grown growl grumble guard
  guess guide gulp gurgle guzzle hand handle hang hung happen harvest hatch hate haul head hear heard help herd
  hide hid hidden hike hiss hit hoard hold held honk hook hoot hop hope host howl hug hum hunt hurl hurry identify
  ignore imagine imitate impress include inform inhale inherit insist inspect install instruct interest interrupt
  introduce invent investigate invite jiggle jingle jog join joke juggle jump keep kept kick kiss knead kneel
  knelt knit knock know knew known label land laugh launch lay laid lain lead led lean leap leapt learn learnt
  leave left lend lent let lick lie lying lift light lit like line listen live lob lock log look lose lost love
  lug lunge make made manage mark marry mash massage master match matter mean meant measure meet met melt memorise
  memorize mention meow miaow mess mime mimic mind mix moan model moo mop move mow mumble munch mutter name nap
  narrate need negotiate neigh nest nibble nick nod notice nudge nursed nursing nuzzle obey object observe obsess
  occupy offend offer oink open operate order organise organize outgrow outgrew outgrown overtake owe pack paddle
  paint parade pass paste pat patrol pause pay paid peck pedal peek peel peep peer perch perform persuade pester
  pet pick pile pin pinch place plan plant play plonk plop pluck plug point poke polish pop pose potter pounce
  pour pout practice practise praise prance pray prefer prepare prep present press pretend print proceed produce
  promise promote prompt pronounce prop protest prove pull pump punch purr push put quack queue quit race raid
  raise rake ram reach read realise realize receive recite recognise recognize record recount recycle refuse
  reject relax release rely remember remind remove rename rent repair repeat replace reply report request rescue
  resist respond rest retire retrieve return reveal reverse reward ride rode ridden ring rang rung rinse rip rise
  roam roar roast rock roll rub ruin rummage run ran rush sail salute sample save say said scale scare scatter
  scold scoff scoop scoot score scowl scramble scrape scream screech screw scribble scrub scrunch search see saw
  seen select sell sold send sent separate serenade serve set settle sew shake shook shaken shape share shine shone
  shoot shop shout shove show shown shower shred shriek shrug shuffle shush shut sigh sign sing sang sung sink
  sank sip sit sat skate sketch ski skid skip skype slam slap sleep slept slice slide slid slip slither slurp smack
  smash smear smell smelt smile smoosh smuggle smush snap snatch sneak snuck sniff snip snooze snort snuggle soak
  sob solve soothe sort speak spoke spoken spell spelt spend spent spill spilt spin spun spit spat splash splat
  splish split splosh spoil spot spray spread sprinkle sprint spy squabble squash squat squawk squeak squeal
  squeeze squelch squirt squish stack stage stamp stand stood stare start startle stash stay steal stole stolen
  steer step stick stuck stir stomp stop store strap stretch strip stroke stroll strum strut study stuff stumble
  succeed suck suggest sulk supervise supply support surf surprise surround survive swaddle swallow swap swat sway
  swear sweep swept swim swam swum swing swung swipe swirl swish switch swoop tackle tag take took taken talk
  tangle tap taste teach taught tear tore torn tease tell told test text think thought thread thrill throw threw
  thrown thump tick tickle tidy tie tying tip tiptoe toast toddle toot topple toss touch tour tow trace trade
  trail transfer transport trap travel treat trek trick trim trip trot trundle trust try tuck tug tumble turn
  twirl twist type unclench understand understood undid use vacuum vanish visit volunteer vote waddle wade wag
  wail wait wake woke woken walk wander want warn wash waste watch wave wear wore worn weave wedge welcome whack
  whine whinge whip whirl whisk whisper whistle whizz whoosh wiggle win won wink wipe wish wobble wonder woof work
  wrap wreck wrestle wriggle write wrote written yank yawn yell zip zonk zoom become became breastfeed breastfed
  bottlefed latch wean defrost thaw sterilise sterilize multitask overhear overheard interact engage participate
  cooperate compare connect copycat enrol enroll register respect retell retold rehearse roleplay seem vocalise
  vocalize verbalise shimmy scamper scurry scuttle skim slot slosh smother snaffle snore spook sprawl sprout stall
  stalk straddle stride strike struck submerge swoon tame thwart topple tweet twinkle wallow whimper wield wolf
  babywear cosleep daydream dribble drizzle ferry flail flutter frolic fumble gesture glance grate grill hail hush
  loop lounge lure mesmerise mesmerize mould mold orbit plunge prod rustle salvage scrawl sift slump soar sparkle
`;

export const descriptions = `
  able absolute accidental accidentally active actual adorable adventurous afraid alert alive alright amazing
  ancient angry annual apparent asleep attentive awake aware awesome awful awkward bad bald bare barefoot barely
  basic basically beautiful beloved best better big bitter bizarre black blank blissful blond blonde blue bold
  bonkers bored boring bossy brand brave brief bright brill brilliant brown bubbly busy calm careful casual
  certain chaotic cheap cheeky cheerful cheery chief chilly chubby chuffed chunky classic clever clingy clumsy
  cold colourful colorful comfy comfortable confident constant content cool cosy cozy cranky crazy crisp crooked
  cuddly curious current cute daft daily damp dapper dark dead dear deep definite deliberate delicate delicious
  delight delighted delightful desperate determined devastated different difficult dirty disappointed disgusted
  disgusting distant dramatic dull eager early easy elaborate electric elder eldest emotional endless energetic
  enormous enthusiastic enthusiastically entire epic equal especially essential eventful eventually exact
  excellent expensive expert extra extreme fab fabulous fair fake false familiar famous fancy fantastic far fast
  fat favourite favorite fearless festive fierce filthy final fine firm flat fluffy fond forever formal fresh
  friendly front frustrated full fun funny furious furry further fuzzy general generous genius gentle gently
  genuine giant giddy gigantic glad gleeful glorious gold golden good gorgeous grand grateful gray grey great green
  grizzly gross grubby grumpy guilty handsome handy happy hard heartbroken heavy helpful high hilarious homemade
  honest hopeful horrible horrified hot huge hungry hangry hysterical hysterically hysterics identical imaginary
  immediate impatient important impossible impressive impromptu incredible independent indignant indoor innocent
  instant intense intent invisible jealous jolly joyful keen kind knackered large late lazy literal little local
  lonely long loose loud lovely low lucky mad magic magical magnetic main major massive mellow merry messy middle
  mighty mini miniature mischievous muddy musical mysterious naked narrow nasty natural naughty navy neat nervous
  new nice noisy nonstop nosy nude obvious odd official old original outdoor outraged overjoyed overtired patient
  peaceful perfect personal pink plain playful pleasant pleased polite poor popular posh possible precious pretty
  previous private professional proper proud public pure purple quick quiet random rapid rare ready real recent
  red regular relaxed reluctant rich ridiculous right ripe rough royal rude sad safe sassy satisfied scary secret
  sensory serious shallow sharp shiny shocked short shy silent silly silver similar simple simply sleepy slight
  slippery slow small smart smooth smug snug sociable social soft soggy solemn solid solo sound sour spare special
  spectacular speedy spiky splendid spontaneous spooky stale steady steep sticky stinky straight strange strict
  striped stripy strong stubborn stunning stupid successful sudden super sure suspicious sweet tall teeny terrible
  terrific terrified thankful thick thin thirsty thorough thoughtful tight tiny tired top total tough traditional
  tragic tricky triumphant true truly typical ugly ultimate unaided upright upset urgent useful usual utter various
  violet virtual warm weird well wet white whole wide wild wise wonderful wonky wooden woolly worth wrong yellow
  young yucky yummy beige teal turquoise lilac neon polka tartan ecstatic smitten besotted mortified baffled
  puzzled betrayed livid outrageous unbelievable unexpected unprompted unfortunately fortunately shattered manic
  feral hectic lush stoked heaps rad squishy wiggly snazzy swanky dizzying inseparable immense sheer mere overall
  affectionate creative imaginative artistic talkative vocal observant inquisitive bashful dainty gummy toothless
  toothy gappy rosy crumbly mushy lumpy runny tangy bland savoury savory spicy mild raw organic leftover lukewarm
`;

export const ideas = `
  accident achievement action activity adventure affair afterthought age alphabet amount anniversary answer
  applause area argument arrival art assembly attention attitude audience award background bargain base battle
  beauty behaviour behavior bliss bonus bottom breakthrough bunch business career case category celebration centre
  center ceremony challenge champ champion chance chaos chapter character choice chore circle class club code
  collection comedy command comment commentary commitment company competition compliment compromise concentration
  concert conference confidence consonant construction contact contest control conversation corner courage course
  creation credit crime crisis crowd curiosity curve deal debate debut decision delivery demo detail determination
  detour diamond difference dignity direction disaster discovery discussion disgrace disgust distance drama duet
  duty edge effort emotion encore energy entertainment enthusiasm entrance episode era errand event evidence
  example excitement excursion excuse exercise exhibit exhibition exit expedition experience expression fact
  fame fan fashion fault favour favor fear feast feature festival fiesta flavour flavor form fortune freedom
  friendship future gap glee glory goal goodness gossip graduation gravity group habit happiness harmony haul
  heaven hero heroes highlight history hobby holiday honour honor horror idea image imagination impression
  incident independence information inch instruction interview invitation issue item jackpot job journey joy
  kindness knowledge laughter layer leader legend length lesson letter level life lives limit list luck lullaby
  lyric majority manner marathon masterpiece material math maths mayhem meltdown member memory menu message meter
  metre method mile mischief mission mistake mode money mood motion movement mystery nature negotiation news
  nickname noise nonsense note number obsession obstacle occasion opinion option outing oval pace page panic part
  party patience pattern peace performance permission personality phase phrase piece pity pleasure plot poem
  portrait position power prayer price pride priority prize process production program programme progress project
  pun purpose quality quest question quiz rage range reaction reason recital record rectangle regret rehearsal
  relationship rendition repertoire response result reunion revenge review rhyme rhythm rest ritual role route
  routine row rule safety sale scene schedule science season section selection sense sentence series service
  session shade shadow shame shift side sight silence situation size skill society solution source space speed
  spirit sport square standard standoff state status stint story strategy streak style subject success suspicion
  syllable system talent tale tantrum task team technique term texture theme theory thing title topic tradition
  tragedy trial triangle triumph trouble truth tune type update vacation variety verdict verse version vibe victory
  view voice volume vowel war way word world wisdom zone bedtime bathtime naptime playtime storytime lunchtime
  dinnertime teatime snacktime mealtime daytime nighttime downtime pickup dropoff handover wakeup catnap lie
  sleepover playdate meetup cleanup makeover takeover showdown shenanigans antics zoomies wiggles lap strop tiff
  christmas xmas easter halloween thanksgiving hanukkah chanukah diwali eid ramadan passover shabbat holi lunar
  valentine advent nativity christening baptism wedding birthday eve carol fete gala carnival jubilee anzac
  english french spanish german italian chinese mandarin japanese korean indian thai greek mexican welsh irish
  polish turkish arabic hindi vietnamese american british australian aussie swedish swiss asian african scottish
`;
