// Everyday words: foods, dishes and amounts. Plurals are implied, and accents are ignored.

export const ingredients = `
  acai adzuki aioli almond amaranth anchovy apple applesauce apricot artichoke arugula asparagus aubergine avo
  avocado bacon bamboo banana barley barramundi basil basmati bass bean beansprout beef beet beetroot berry
  blackberry blackcurrant blueberry bok borlotti bran breast breastmilk brie brisket broccoli broccolini broth
  brussel brussels buckwheat bulgur butter buttermilk butternut cabbage calamari camembert cannellini
  cantaloupe capsicum cardamom carrot cashew cassava catfish cauli cauliflower celeriac celery cereal chard
  cheddar cheese cherry chia chickpea chikoo chili chilli chive choi chorizo choy chutney cilantro cinnamon
  citrus clam clementine cob cocoa coconut cod colby collard coriander corn cornmeal courgette couscous
  cranberry cream creme cress cucumber cumin curd currant custard cutlet daikon dairy date dill dragonfruit
  drumstick durian edam edamame egg eggplant endive farro fava feijoa fennel feta fig filet fillet flathead
  flax flaxseed floret flounder flour formula fraiche frais freekeh fromage fruit gammon garlic ghee gherkin
  ginger gooseberry gouda gourd grain granary granola grape grapefruit gravy gruyere guava haddock hake
  halibut halloumi ham haricot hazelnut hemp herb herring honey honeydew jackfruit jam jelly jicama kabocha
  kale kefir ketchup kipper kiwi kiwifruit kohlrabi kumara labneh leek legume lemon lentil lettuce lima lime
  linseed longan lotus lychee macadamia mackerel maize mandarin mangetout mango mangoes maple margarine
  marinara marmalade marrow mascarpone mayo mayonnaise meat meatball meatloaf melon milk millet mince mint
  mozzarella muesli mulberry multigrain mung mushroom mussel mustard mutton nectarine nori nut nutmeg oat
  oatmeal oil okra olive onion orange oregano oxtail oyster pak paneer papaya paprika parmesan parsley parsnip
  passata passion passionfruit pastrami pawpaw pea peach peanut pear pecan pepper pepperoni persimmon pesto
  pickle pineapple pinto pistachio plaice plantain plum polenta pollock pomegranate pomelo pork porridge
  potato potatoes prawn prosciutto prune pumpkin quark queso quince quinoa quorn radish raisin ranch raspberry
  relish rhubarb rice ricotta rockmelon rosemary rutabaga rye saffron sage sago salad salami salmon salsa salt
  sardine satsuma sauce sausage scallion scallop seafood seitan semolina sesame shallot shrimp skyr snapper
  sole sorghum soy soya spelt spice spinach spud squid steak stock strawberry sugar sultana swede sweetcorn
  syrup tahini tamarind tangerine tapioca taro teff tempeh thyme tilapia tofu tomato tomatoes trout tuna
  turmeric turnip ube vanilla veal veg vegetable veggie vegie venison vinegar walnut watercress watermelon
  wheat whiting wholegrain wholemeal wholewheat yam yoghourt yoghurt yogurt yolk yuca zucchini
`;

export const dishes = `
  ackee adobo akara albondigas alfredo aloo amala appam aptamil arancini arepa arroz atole au avgolemono baba
  babybel babyccino babycino bagel baguette baklava bamba banger banh banku bao baozi bap bar bark baton beer
  benedict bento besan bhaji bhindi bibimbap bickie bikkie bircher biryani biscuit bix blini blintz bobotie
  bol bolognese borek borscht bratwurst bread breadstick brek brioche brownie bruschetta bubur bulgogi bun
  burger burrito butty cacciatore cake caldo callaloo calzone candy cannelloni cappuccino caramel carbonara
  carne carnitas casserole ceviche cha chaat chai chakalaka challah champorado chana chapati chapatti char
  chawal chawanmushi cheela cheerio cheeseburger cheesecake chilaquiles chilla chip choc chocolate chole chow
  chowder churro ciabatta cobbler cocoa coffee colcannon coleslaw compote con congee cookie cordial cornbread
  cornflake coulis crepe crispbread croissant croque croquette crouton crumpet crust cuon cupcake curry daal
  dahi dahl dal dalia damper dashi de dessert dhal dhokla dim dolma donburi donut doro dosa dosai doughnut
  dumpling eba egusi ella elote empanada enchilada enfamil ewedu fajita falafel fan farfalle fattoush feijao
  feijoada fettuccine fideo filous fishcake flan flapjack flatbread focaccia fondue foo frijoles frittata
  fritter frosting fudge fufu ful fusilli gai ganoush garri gazpacho gelato gerber ghanoush ghormeh gimbap
  gingerbread githeri gnocchi gobi goreng goujon goulash gozleme graham gratin grits guac guacamole gulab
  gumbo gyoza gyro haggis hainanese haleem halva halwa hamburger harira hash heinz hipp hommus horchata hotdog
  hotpot houmous huevos hummus icecream icing idli idly injera jalebi jambalaya jamun japchae jeera jello jerk
  jiaozi jjigae jollof jook juice juk kadhi kasha katsu kebab kedgeree keema kendamil kenkey khao kheer
  khichdi khichri kibbeh kichdi kielbasa kimbap kimchi kitchari kofta kofte korma koshari krispies kugel kulfi
  kung laddu ladoo laksa lamington lasagna lasagne lassi latke latte lavash leche lemak lemonade linguine loaf
  lollipop lolly lugaw lumpia mac macaron macaroni makhana makhani manakish mandazi mandu mantou mapo
  margherita marmite marshmallow masala masoor massaman matar matoke matzah matzo mealie medames mee mein
  melty menemen meringue methi mi milkshake milo minestrone misir miso mochi moi moin molokhia moong moussaka
  mousse muffin mujadara murgh naan nacho napolitana nasi natto neeps nugget nutella oatcake ogi okayu
  okonomiyaki omelet omelette onigiri orecchiette oreo organix orzo paella pakora palak pancake pancit panini
  pao pap papad paratha parma parmi parmigiana pasta pastina pastry pasty patty pavlova payasam pelmeni penne
  petit petits pho picadillo pie pierogi pikelet pilaf pilau pirouette pita pitta pizza poha pollo pongal
  poori popcorn poppadom popsicle poutine pozole pretzel pud pudding puff pulao pupusa puree puri queijo
  quesadilla quiche ragi ragu raita rajma ramen rancheros rasam ratatouille ravioli refried rendang ricecake
  rigatoni risotto rissole ritz rosti roti rotini rusk saag sabji sabzi sadza saltfish sambar samosa sancocho
  sandwich sanga sarnie sashimi satay sauerkraut schnitzel scone shakshuka shawarma shiro shortbread shreddies
  similac sinigang siu skewer slaw smoothie snag soba soda somen sooji sopa sorbet souffle soup sourdough
  souvlaki spaetzle spag spaghetti spanakopita spatzle stew stroganoff strudel suji sukiyaki sukuma sum sundae
  sushi suya syrniki tabbouleh tabouli taco tagine tagliatelle tahdig tam tamago tamagoyaki tamale tandoori
  tart tatties tea tempura tender teriyaki thepla tikka tikki tim tinola tiramisu toastie tom tonkatsu toor
  tortellini tortilla tostada tostones trifle tteok tteokbokki tzatziki udon ugali uji upma uttapam vada
  varenyky vegemite vermicelli waakye wafer waffle wat wedge weet weetabix weetbix wiki wine wonton wot
  yakisoba yakitori yoplait yorkie yorkshire zaatar
`;

export const mealsAndAmounts = `
  blend bowlful braise breakfast brekkie brekky brunch buffet chunk cm cooked cupful dice dinner dollop fl
  food forkful gm gram handful helping ingredient kg km lb liter litre lunch marinate meal medium ml mls
  morsel mouthful ounce oz pinch pint plateful platter poach portion pound recipe saute sauteed scrambled
  scrap season segment serving slab sliver smidge snack solids spear spoonful steam stewed strip supper
  tablespoon takeaway takeout tbsp teaspoon tsp whisked
`;
