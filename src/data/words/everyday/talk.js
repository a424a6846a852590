// Everyday words: grammar, actions and descriptions. Regular endings (-s, -ed, -ing, -er, -ly, -y) are implied.

export const smallWords = `
  's a abc about above across after afternoon afterward afterwards again against ago ah ahead aka all almost
  alone along alongside aloud already also although always am amid among an and another any anybody anymore
  anyone anything anyway anywhere apart approx approximately april are around arvo as aside at august aw away
  aww b back backward backwards bbq be because been before behind being below beneath beside besides between
  beyond billion bit blw boo both btw but by bye c can could couple d date dawn day dd december degrees
  despite did diy do does done double down downstairs dozen ds during dusk dvd e each ebm eek eight eighteen
  eighth eighty either eleven else enough etc even evening ever every everybody everyone everything everywhere
  except f february few fifteen fifth fifty first five for forth fortnight forty forward four fourteen fourth
  friday from ft g goodbye goodnight h ha had haha hahaha half halfway halves has have he heap hehe hello her
  here hers herself hey hi him himself his hiya hmm hooray hour how however hundred hundredth hurrah hurray i
  if in indoors inside instead into is ish it itself j january july june just k l last later least less like
  lo load lol lot m many march may maybe me meanwhile mid midday midnight might million millionth mine minute
  miss moment monday month more morning most mr mrs ms much must my myself n nct near nearby nearly neither
  never next night nine nineteen ninety ninth no nobody non none noon nope nor not nothing november now
  nowhere nyc o o'clock oclock october of off often oh ok omg on once one only onto ooh oops opposite or other
  otherwise our ours ourselves out outdoors outside over overhead overnight own p pair past pb pbj per percent
  perhaps phew pj please plenty plus pm post pre q quarter quite rather really round s same saturday sec
  second september seven seventeen seventh seventy several she shh should sideways since single six sixteen
  sixth sixty so some somebody somehow someone something sometimes somewhere soon sorry still such sunday t ta
  tbh ten tenth than thank thanks that the their theirs them themself themselves then there these they third
  thirteen thirty this those though thousand three through throughout thursday time to today together tomorrow
  ton tonight tonne too toward towards triple tuesday tv twelve twenty twice two ugh uh uk um umpteenth under
  underneath underwater unless until up upon upside upstairs us usa versus very via vs was we wednesday week
  weekday weekend were what whatever whee when whenever where wherever whether which while whilst who whoa
  whoever whom whoops whose why will with within without woo would wow x xx xxx y yay yeah year yep yes
  yesterday yet ymca you your yours yourself yuck yum z zero zillion
`;

export const actions = `
  abandon accept accompany accomplish achieve act add adjust admire admit adopt adore afford agree aim allow
  amaze amble ambush amuse announce annoy answer apologise apologize appear applaud appoint appreciate
  approach approve argue arrange arrive ask assemble assist ate attach attack attempt attend attract babble
  babysit babywear bake balance ban bang barge bark bash bask bat bathe batter bawl beam beat became beckon
  become beep befriend beg began begin begun behave believe bellow belong belt bend bent bicker bite bitten
  blame blast bleat bless blew blink blow blown blurt blush board bob boil boing bolt bond bonk boogie book
  boop bop bore borrow boss bottlefed bought bounce bow brag break breastfed breastfeed bribe bring broke
  broken brought browse brush buckle budge build built bump bundle burp burrow burst bury buy buzz cackle
  calculate call came camp cancel capture care carry carve catch caught celebrate change chant charge charm
  chase chat chatter cheat check cheer chew chill chirp chomp choose chop chose chosen chuck chuckle claim
  clamber clang clank clap clasp clatter clean clear clench click climb cling clink clip clomp close clung
  clutch coax collapse collect color colour comb combine come comfort commentate communicate compare complain
  complete compose concentrate conduct confess confiscate confuse congratulate conk connect conquer consider
  construct contain continue convince coo cook cooperate cope copy copycat correct cosleep cost count cover
  cower crack cram crash crawl crease create creep crept crinkle crochet cross crouch cruise crumble crumple
  crunch crush cry cuddle curl curtsy cut cycle dab dance dangle dare dart dash dawdle daydream dazzle decide
  declare decline decorate dedicate defeat defrost deliver demand demolish demonstrate deposit describe
  deserve design destroy detach devour dig dip direct disappear discard discover discuss disguise dismantle
  dismiss display dissolve distract disturb ditch dive divide dob dodge donate doodle dote doze drag drank
  drape draw drawn dream dreamt drench dress drew dribble drift drill drink drive driven drizzle drop drove
  drum drunk dry dug dump dunk earn ease eat eaten echo edit educate eject embarrass embrace emerge empty
  encounter encourage end engage enjoy enrol enroll enter entertain erase erupt escape escort evict examine
  exchange excite exclaim exhaust expect experiment explain explode explore express extend extract face
  facetime faff fail fall fallen fascinate fasten fed feed feel fell felt ferry fetch fiddle fidget fight
  figure fill film find finish fit fix flail flap flash flatten fled flee flew flick fling flip flirt float
  flood flop flow flown fluff flung flush flutter fly focus fold follow forbid force forget forgive forgot
  forgotten fought found free freeze frighten frolic frown froze frozen fry fumble fuss gallop gasp gather
  gave gawk gaze gesture get giggle give given glance glare glide glimpse gloat glow glue gnaw go gobble gone
  got gotten grab graduate grant grasp grate graze greet grew grill grimace grin grip groan groom groove grow
  growl grown grumble guard guess guide gulp gurgle guzzle hail hand handle hang happen harvest hatch hate
  haul head hear heard heave heckle held help herd hesitate hibernate hid hidden hide hijack hike hint hiss
  hit hitch hoard hog hoist hold holler honk hook hoot hop hope host hover howl huddle huff hug hum hung hunt
  hurl hurry hush hustle identify ignore illustrate imagine imitate impersonate impress improvise include
  inflate inform inhale inherit insert insist inspect inspire install instruct insult intend interact interest
  interrupt introduce invent investigate invite involve jabber jiggle jingle jog join joke jostle judge juggle
  jump keep kept kick kidnap kiss knead kneel knelt knew knit knock know known label laid lain land latch
  laugh launch lay lead leak lean leap leapt learn learnt leave led left lend lent let lick lie lift light
  like line linger listen lit live lob locate lock log look loop lose lost lounge love lug lunge lure lurk
  lying made make manage mark marry marvel mash massage master match matter mean meander meant measure meet
  melt memorise memorize mention meow mesmerise mesmerize mess met miaow mime mimic mind mingle misplace
  mistake mistaken mistook misunderstood mix moan model mold moo mop mould mount move mow muddle multitask
  mumble munch mutter nab nag name nap narrate natter navigate need negotiate neigh nest nestle nibble nick
  nip nod nominate notice nudge nursed nursing nuzzle obey object observe obsess occupy offend offer oink open
  operate orbit order organise organize outgrew outgrow outgrown overflow overhear overheard overtake owe pack
  paddle paid paint pamper parade participate pass paste pat patrol pause pay peck pedal peek peel peep peer
  pelt perch perform perfume permit persuade pester pet pick pile pin pinch place plan plant play plink plod
  plonk plop plough plow pluck plug plunge point poke polish pop pose possess postpone potter pounce pour pout
  practice practise praise prance prank pray prefer prep prepare present press pretend print proceed prod
  produce promise promote prompt pronounce prop protect protest prove provide prowl pull pump punch purchase
  purr push put putt quack queue quit quote race raid raise rake ram ramble rampage ran rang ransack rant
  reach read realise realize reassure rebel receive recite recognise recognize record recount recruit recycle
  reflect refuse register rehearse reject relax release relocate rely remember remind remove rename rent
  repair repeat replace reply report request require rescue resemble resist respect respond rest resume retell
  retire retold retrieve return reunite rev reveal reverse reward ridden ride rig ring rinse rip rise roam
  roar roast rock rode roleplay roll romp rotate rub ruffle ruin rumble rummage run rung rush rustle saddle
  said sail salute salvage sample sang sank sat satisfy saunter save saw say scale scamper scare scatter
  scavenge scoff scold scooch scoop scoot score scout scowl scramble scrape scrawl scream screech screw
  scribble scroll scrub scrunch sculpt scurry scuttle search see seem seen select sell send sent separate
  serenade serve set settle sew shake shaken shape share sharpen shatter shave shear shimmy shine shock shone
  shoo shook shoot shop shout shove show shower shown shrank shred shriek shrink shrug shrunk shuffle shush
  shut sift sigh sign signal simmer sing sink sip sit sizzle skate sketch ski skid skim skip skype slam slap
  sleep slept slice slid slide slip slither slobber slosh slot slump slurp smack smash smear smell smelt smile
  smirk smooch smoosh smother smudge smuggle smush snaffle snap snatch sneak snicker sniff snip snoop snooze
  snore snort snuck snuffle snuggle soak soar sob sold solve soothe sort sparkle spat spatter speak spell
  spelt spend spent spill spilt spin spit splash splat splatter splish split splosh spoil spoke spoken spook
  spot sprawl spray spread sprinkle sprint sprout spun spy squabble squash squat squawk squeak squeal squeeze
  squelch squidge squirm squirt squish stack stage stagger stain stalk stall stamp stand stare start startle
  starve stash stay steal steer step sterilise sterilize stick stir stole stolen stomp stood stop store stow
  straddle strap stretch strew strewn stride strike strip stroke stroll struck strum strut stuck study stuff
  stumble stun submerge succeed suck suggest sulk sung supervise supply support suppose surf surprise surround
  survive swaddle swagger swallow swam swap swat sway swear sweep swept swim swing swipe swirl swish switch
  swoon swoop swum swung tackle tackled tag take taken talk tame tangle tap taste tattle taught teach tear
  tease tell tempt test text thaw think thought thread threaten threw thrill throw thrown thud thump thwart
  tick tickle tidy tie tinker tip tiptoe toast toddle told took toot topple tore torn toss touch tour tow
  trace trade trail traipse trample transfer transform translate transport trap travel tread treat trek trick
  trim trip trot trudge trundle trust try tuck tug tumble turn tweet twiddle twinkle twirl twist tying type
  unclench understand understood undid upgrade use vacuum vanish venture verbalise veto visit vocalise
  vocalize volunteer vote waddle wade waft wag wail wait wake walk wallow waltz wander want warn wash waste
  watch wave wean wear weave wedge welcome went whack wheel whimper whine whinge whip whirl whisk whisper
  whistle whizz whoop whoosh wield wiggle win wink wipe wish wobble woke woken wolf won wonder woof wore work
  worn worship wrangle wrap wreck wrestle wriggle write written wrote yank yawn yell yelp yodel zap zigzag zip
  zonk zoom
`;

export const descriptions = `
  able absolute accidental accidentally accurate active actual adorable adventurous affectionate afraid
  aggressive alert alive alright altogether amazing amber ample ancient angry annual antique apparent artistic
  ashamed asleep attentive automatic awake aware awesome awful awkward bad baffled bald bare barefoot barely
  bashful basic basically beautiful beige beloved besotted best betrayed better big bitter bizarre black bland
  blank blissful blond blonde blue bold bonkers bored boring bossy brand brave brief bright brill brilliant
  broad brown bubbly busy calm careful casual certain chaotic cheap cheeky cheerful cheery chief chilly chubby
  chuffed chunky classic classical clever clingy clumsy cold colorful colourful comfortable comfy complex
  complicated confident constant content convenient cool cosy cozy cranky crazy creative crimson crisp crooked
  crucial crumbly cuddly curious current cute daft daily dainty damp dapper dark dead dear decent deep defiant
  definite deliberate delicate delicious delight delighted delightful denim desperate determined devastated
  different difficult dirty disappointed disgusted disgusting distant dizzying dramatic dramatically dreadful
  dreary dull eager early easy ecstatic elaborate elder eldest electric emotional endless energetic enormous
  enthusiastic enthusiastically entire epic equal especially essential eventful eventual eventually everyday
  evil exact excellent exotic expensive expert extra extraordinary extreme fab fabulous fair fake false
  familiar famous fancy fantastic far fast fat favorite favourite fearless fellow female feral festive fierce
  filthy final fine firm flat fleecy fluffy fond foolish foreign forever formal fortunately frantic frequent
  fresh friendly front frustrated full fun funny furious furry further fuzzy gappy general generous genius
  gentle gently genuine giant giddy gigantic glad gleeful gloomy glorious gold golden good gooey goofy
  gorgeous graceful gracious gradual grand grateful gray greasy great greedy green grey grizzly groggy gross
  grouchy grubby grumpy guilty gummy handsome handy hangry happy hard heaps heartbroken hearty heavy hectic
  hefty helpful heroic hideous high hilarious hollow homemade honest hopeful horrible horrid horrified hot
  huge humble humid hungry hysterical hysterically hysterics identical imaginary imaginative immediate immense
  impatient important impossible impressive impromptu inconsolable incredible indeed independent indignant
  individual indoor inevitable innocent inquisitive insane inseparable instant intense intent intentional
  invisible irresistible jealous jolly joyful keen kind knackered large late lavender lazy leftover legendary
  lilac literal little livid local lonely long loose lopsided loud lovely low loyal lucky lukewarm lumpy lush
  mad magic magical magnetic magnificent main majestic major male manic maroon marvellous marvelous massive
  maximum mellow memorable mere merry messy middle mighty mild mini miniature minor mischievous modern
  mortified muddy multiple mushy musical mutual mysterious naked narrow nasty native natural naughty navy neat
  necessary neon nervous new nice noisy nonstop nosy nude oblivious observant obvious occasional odd official
  old ordinary organic original outdoor outraged outrageous outstanding overall overjoyed overtired particular
  passionate patient peaceful peculiar perfect personal pink plaid plain playful pleasant pleased plump polite
  polka poor popular posh possible precious precise pretty previous private professional proper proud public
  pure purple puzzled quick quiet rad random rapid rare ravenous raw ready real recent red regular relaxed
  relentless reluctant remarkable responsible restless rich ridiculous right ripe rosy rough royal rude runny
  ruthless sad safe sassy satin satisfied savory savoury scarlet scary scruffy secret selfish sensory sequined
  serene serious shaggy shallow sharp shattered sheepish sheer shiny shocked short shy silent silly silver
  similar simple simply sincere sleek sleepy slight slippery sloppy slow sly small smart smitten smoky smooth
  smug snazzy snug sociable social soft soggy solemn solid solo sound sour spare special spectacular speedy
  spicy spiky splendid spontaneous spooky squishy stale stark steady steep stern sticky stinky stoked straight
  strange strict striped stripy strong stubborn stunning stupid successful sudden super superb supreme sure
  suspicious swanky sweet talkative tall tangy tartan teal teeny temporary terrible terrific terrified
  thankful thick thin thirsty thorough thoughtful tight tiny tired toothless toothy top total tough
  traditional tragic tremendous tricky triumphant true truly turquoise typical ugly ultimate unaided
  unbelievable unexpected unfair unfortunately unique unprompted upper upright upset urgent useful usual utter
  valuable various vegan vegetarian velvet vintage violet virtual vocal warm wary weary weird well wet white
  whole wide wiggly wild wise wonderful wonky wooden woolly worth worthy wrong yellow young yucky yummy
`;

export const ideas = `
  ability accident account achievement action activity address adoption advent adventure advice affair
  affection african afterthought age agenda agreement alphabet american amount angle anniversary announcement
  answer antics anzac apology appearance applause approval arabic area argument arrangement arrival art
  article asian assembly atmosphere attention attitude audience aussie australian author award background
  badge bairn baptism bargain base bathtime battle beauty bedtime behalf behavior behaviour bid birth birthday
  bliss blob bonus boom border born bottom boundary breakthrough british bubs budget bunch business campaign
  career carnival carol case cash category catnap ceilidh celebration cent center centre century ceremony
  challenge champ champion chance chanukah chaos chapter character charity cheerio chinese choice choir chore
  chorus christening christmas circle class cleanup club clue code collection combination combo comedy command
  comment commentary commitment communion company competition complaint compliment compromise concentration
  concert conference confidence connection consonant construction contact contest control conversation corner
  coupon courage course craic creation credit crime crisis crowd culture cuppa curiosity curve daytime deal
  debate debut decade decision delivery demo department detail determination detour device diamond dictionary
  difference dignity dinnertime direction disaster discovery discussion disgrace disgust distance distraction
  diwali diya document dollar dot downtime drama dreidel dropoff duel duet duty easter edge education effort
  eid election emblem emotion encore enemy energy english entertainment enthusiasm entrance episode era errand
  essay eve event evidence example excitement excursion excuse exercise exhibit exhibition exit expedition
  experience expression fact fame fan fantasy farewell fashion fault favor favour fear feast feat feature fee
  festival fete fiasco fiesta finale flame flavor flavour form fortune freedom french frenzy friendship froth
  frustration future gala gap generation german glee glory goal goodness gossip gotcha grace grade graduation
  grammar gravity greek group grudge habit halloween handover hanukkah happiness harmony hassle haul heaven
  hero heroes hiccup highlight hindi history hobby holi holiday honor honour horror hubcap huntsman hurdle
  hymn idea iftar image imagination imitation impression inch incident independence indian influence info
  information initial innkeeper instruction interview invention invitation irish irony issue italian item
  jackpot japanese jazz job journal journey joy jubilee juneteenth kindness knowledge korean kwanzaa lap
  laughter law layer leader league lecture legend length lesson letter level lie life limit list lives
  location luck lullaby lunar lunchtime luxury lyric majority makeover mandarin manner marathon masterpiece
  material math maths mayhem mealtime meetup melody meltdown member memory menorah menu mercy message meter
  method metre mexican mile miracle mischief mission mistake mitzvah mixture mode money mood mosaic motion
  movement muck mural mystery naming nan naptime nativity nature negotiation news nickname nightmare nighttime
  noise nonsense note novel novelty nuddy number obsession obstacle occasion opera opinion opportunity option
  ordeal outing outrage oval ovation pace page pageant panic paradise part party passover patience pattern
  peace pence penny performance permission personality phase phrase pickup piece pity playdate playtime
  pleasure plot poem poetry polish portrait position possession power prayer presence presentation price pride
  priority prize process production program programme progress project promotion property pun purim purpose
  quality quantity quest question quid quiz rage rakhi ramadan range rangoli ration reaction reality reason
  recital record rectangle reflection regard regret rehearsal relationship remorse rendition repertoire
  resistance response rest result reunion revelation revenge review rhyme rhythm ritual rival role route
  routine row rule safety saga sake sale scandal scavenger scene scenery schedule science scottish season
  secret section security seder selection sense sentence series sermon service session shabbat shade shadow
  shame shenanigans shift showdown side sight silence situation size skeleton skill sleepover smoke smore
  smores snacktime snapshot sneeze society solution sook source space spanish speed spirit sport square
  standard standoff state statement status stint story storytime strategy streak strength strop student style
  subject success suggestion surface suspicion swedish swiss syllable system takeover tale talent tantrum
  target task team teatime tech technique temper term territory texture thai thanksgiving theme theory thing
  tiff title topic tour tradition tragedy transition trial triangle triumph trouble truth tune turkish type
  unit university update upheaval vacation valentine variety verdict verse version vibe victory vietnamese
  view villain voice volume vowel wakeup war way wealth wean weans wedding welsh wiggles wisdom witness word
  world xmas youth zest zone zoomies
`;
