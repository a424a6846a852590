// Giving a medical cause or effect.

export const cause = `
  side effect, withdrawal, adverse
  reaction to/from @owner? new? @remedy/@allergen/formula/something/milk/food/detergent/wipes/bite/sting
  not agree+ with @them/@owner, disagree+ with @them/@owner
  not/never tolerate+ @owner? @allergen/@remedy/formula/milk/feed
  not handle/digest/stomach @allergen/formula/milk/it, brought/bring+ @them/@part out/up in
  block+/bung+/back+/bind+/clog+/bound @them up
  upset+/irritate+/aggravate+/inflame+/hurt/hurting/bother+/rot+/damage+/wreck+/mess+ up/with? @owner little/poor? tummy/stomach/skin/gut/belly/bum/bottom/lung/chest/gum/teeth/digestion/bowel !on/when
  @part/teeth @be @adverb? bothering/troubling @them
  @symptom ... must/might/could/may of/have? be/been the/that/those/something/all/from/her/his
  @symptom ... @hedge @adverb? from/the/something
  @symptom @adverb? @linking? @adverb? from/off !@source @article/all/eating/drinking/being/too/something/new/sitting/lying/wearing/@allergen/@irritant/rubbing/sucking/swallowing/drool/heat !cot/bed/top/back/car
  @symptom ... @linking @adverb? from !#/about/around/@source
  @symptom ... it/that @be @adverb? the/from/something !first/second/third/last/only/same/#
  @symptom .. @linking @adverb? behind/the reason/cause
  gave/give/giving/given/gives @them @article? .. @symptom/wind/gas/@condition
  make/made/making @them/@owner/it .. @symptom/windy/ill/poorly/unwell/worse, left/leave+ @them .. @symptom
  make/made/making @owner @part/@output .. red/yellow/green/black/hard/loose/run/water/hurt/dark/orange/worse/better
  @remedy ... make/made/making/keep+/kept/knock+/sent/send+ @them .. @unrest/out/awake/tired/dopey/groggy/loopy/sleep/better
  @allergen/formula ... make/made/making @them .. @unrest, got/get+ @owner bowels/tummy/things moving/going
  good/bad/great/better/harmful for @owner @health/@part
  protect+/prevent+ @them? against/from? @article? @ailment
  turn+ @owner @output/skin/teeth .. black/green/red/orange/yellow/dark
  @be what @be/@have? push+/make+/made/keep+/give+/drive+/send+/put+/turn+ @owner @part/@vital
  @innerPart @linking .. from/because/by !the/#/@clinician
  @remedy ... make/made/making @them !laugh/giggle/smile/a/some/an/cry/sit/wait/lunch/dinner
  flare+/inflame+/irritate+/dry+/dried @owner skin/eczema/face/cheek/chest
  got/caught it/this/that off/from @owner? brother/sister/cousin/twin/nursery/daycare/school/me/@bystander obviously/probably/|/i
  @remedy/@symptom .. @be behind the/her/his/it/all, @symptom ... so it @be/must
  @symptom ... thanks a lot/bunch, @symptom | thanks/cheers !@bystander/for/to
  not suit+/sit+ well? with? @owner tummy/stomach/skin/gut
  delay+/stunt+/harm+/hold+/slow+/set+ back? @owner @skill/@vital, @symptom ... | so it @be
  flattened/flattening/hurting/straining/ruining/rotting @owner head/eye/teeth/hearing !on/when/with/against, held/holding back @owner @vital/@skill, @allergen/formula @be the problem/enemy/issue/trouble/culprit
  @remedy .. transform+/open+/settle+/perk+ @them/@owner skin/up/down/right, @remedy and .. @symptom .. vanished/disappeared/went/cleared/stopped
  break/broke/breaking @them out !of, scar+/damage+ @owner @innerPart, cheeks/drool+/rash @be teeth/tooth coming
`;

/** A conclusion beside any symptom, condition or measure. */
export const causeLink = `
  cause+, due to, down to !#/the/her/his, @be/put+ .. down to !#, thanks to, owing to, because of
  result+ of/in/from, blame+, culprit, trigger+, responsible for, led/lead+ to, set+ .. off
  brought/bring+ .. on, stem+ from, induced, link+/related/connected/attributed/tied to/with, related
  unrelated, nothing/something to do with, explain+ @article/why/it, equals, fault, courtesy of, @be why
  hence, the reason, @be behind @article/all/it, what 's/is? making/giving/doing, coincidence
  @symptom/@vital .. because !@child/i/we/it
  @symptom .. because @child/i/we ate/had/drank/swallowed/@be/@have/overdid/went/got
  @symptom ... because ... @irritant/heat/cold/dust/air/sun, @vital @linking .. because, contribute+
  react+ to, reaction to, aggravate+, worsen+, irritate+ @them/@owner, make/made/making .. worse, affect+
  play+ havoc, comes/came/coming from !the/#, did it/this/that |/to, @be the/a result, consequence
  @ailment .. @be? damaged/scarred/weakened/irritated/affected/inflamed/hurt/worsened/helped/eased by
  legacy of, root of, comes/come with, goes with, boil+ down, reason for/why
  @be what 's/is/has/was? push+/make+/keep+/give+/drive+/send+/put+/turn+/brought/did
`;

/** A conclusion beside any remedy. */
export const effect = `
  @remedy @have/@be/do/did/does/@seem? to? @adverb? @adverb? be/have/been? work+/help+/kick+/settle+/calm+/sooth+/soothe+/ease+/fail+ !me/us/@bystander/with/put/give
  @remedy ... work+ wonders/magic/like/within/fast/a
  @remedy ... @be/@have/did/does @adverb? @adverb? working/helping/worked/helped !me/us/@bystander
  did/do/does/doing/done the/it 's? trick/job/thing/magic, kick+ in, wore/wear+/worn off
  took/take+/taken the edge, took/taking effect, made/make/making .. difference, game changer, gamechanger
  lifesaver, life saver, miracle, did/does/doing/done nothing, not touch+ it/the/her/his
  not @adverb? help+/work+, effective, ineffective, useless, respond+ .. to
  @remedy .. sorted/fixed/cured/cleared/shifted/stopped/solved/healed/helped/helps it/that/@them/@owner
  better/improved/improving/happier/calmer/settled/comfortable/improvement/different .. since/thanks/on/with
  since ... better/improved/happier/calmer/stopped/cleared/gone/different, perk+ .. up .. after/once/since
  brought/bring+/got it/that .. down, keep+/kept/keeping it .. bay/down/control, thanks to, because of
  @remedy .. @seem/must/might/may/has to? have/be .. sorted/helped/worked/fixed/cleared/eased/helping/working/settled
  not @adverb? do/doing anything/much
`;

/** A conclusion beside any symptom, condition or measure. */
export const relief = `
  cure+, fixed/sorted/solved @owner .. @ailment
  help+/ease+/relieve+/soothe+/calm+/settle+/improve+/reduce+/clear+/fix+/sort+/heal+/shift+/loosen+/stop+/lower+/boost+/prevent+/tame+/open+ up/out/down/with? @owner @ailment
  @remedy ... brought/bring+/got/knock+/took/take+/keep+/kept @owner @ailment .. down/away/off/control/bay/up
  got/get+ rid of, @remedy .. broke
  @ailment .. better/improved/cleared/gone/stopped/settled/eased/vanished/disappeared .. since/thanks/once/with
  @remedy .. help+/ease+/clear+/stop+/reduce+ with? @symptom
`;

/** A conclusion when a sentence has both an unsettled child and something to blame. */
export const blame = `
  cause+, due to, down to, because of, blame+, culprit, thanks to, @be why, explain+, @linking from
  must/might be, @unrest from
`;

/** A conclusion when the sentence before reported a symptom. */
export const followUpCause = `
  | i? @hedge it/that? @be? @adverb? the/from/something/those/down !best/most/last/first, | i blame
  | it/that @be @adverb? from/because/down/due
`;

/** Where something came out, as opposed to what caused it: "blood from his nose". */
export const source = `
  @owner left/right? nose/ear/eye/mouth/lip/knee/gum/bottom/cord/stump/cut/graze/chin/nostril/neck/chest/head/heel/arm/hand/foot/finger/toe
  blue/red/purple/pink/black/yellow/green/# to
`;

/** Offering a reason. A conclusion beside a symptom, errands aside. */
export const explanation = `
  @hedge ... because/from/after/since, happen+ because/when/whenever, whenever, every time/single
  that @be what, @be what, making/makes @them/@owner, has/have left @them, from all/too/being/not
  from eating/drinking/lying/crying/swallowing/rubbing/scratching, @symptom .. after all that/those, no wonder
  serves .. right, sets/set off, brings/brought on/up/out, behind it/this/that
`;
