/** Indian names in Latin letters. Devanagari words are matched to them by sound. */

export const INDIAN_GIVEN_NAMES = `aadhya aadil aakanksha aamir aanchal aanya aaradhya aarav
  aarohi aarti aarush abdul abha abhay abhijit abhinav abhishek abid adarsh aditi aditya advait
  advik afsana afzal ahmad aishwarya ajay ajit akash akbar akhil akhilesh akram akshay ali alia
  alka alok altaf aman amar amarjeet ambika amina amir amit amita amitabh amjad amol amrit amrita
  anamika anand ananya anaya anika aniket anil anirudh anis anita anjali anjana anju anjum ankit
  ankita ankur anmol annu anshu anuj anuja anup anupam anupama anuradha anurag anushka anvi anwar
  aparna apoorva arbaaz archana arif arjun arnav arpit arpita arshad arti arun aruna arvind aryan
  asad asha ashfaq ashish ashok ashutosh ashwini asif aslam asma atal atharv atul avinash avni
  ayaan ayesha ayush azam azhar babita bablu babu badri bala balbir baldev balram balwant banwari
  basant bashir beena bhagat bhanu bharti bhaskar bhavesh bhavna bhim bhola bhupendra bhushan
  bimla bina bindu birju bittu brij brijesh chaman champa chanchal chanda chandan chandni chandra
  charan charu chetan chhaya chintu chirag chitra dalbir damodar darshan daya deepa deepak deepika
  deepti dev deven devendra devesh devika dhanraj dharam dharmesh dheeraj dhruv diksha dilip
  dinesh dipti disha divya durga ekta faisal farah farhan farhana farida farooq farzana fatima
  firoz gagan gajendra ganesh gargi garima gaurav gauri gautam gayatri geeta giridhar girija
  girish gita gokul golu gopal gopi govind guddu gudiya gulab gulshan gunjan gurmeet gurpreet
  hamid hansa hardeep hardik harendra hari harish harjeet harpreet harsh harshad harshita
  harvinder hasan hema hemant hemlata himanshu hina hitesh imran indira indrajeet indu iqbal irfan
  isha ishaan ishani ishita ishwar jagan jagat jagdish jai jamal jamuna janaki janardan jaspal
  jaspreet jaswant jatin javed jawahar jaya jayant jayesh jayshree jeevan jignesh jitendra
  joginder juhi jyoti kabir kailash kajal kalpana kalyani kamal kamala kamini kamlesh kanchan
  kanhaiya kanta kanti kapil karan kareena karim karishma kartik karuna kashi kasturi kaushal
  kaushalya kavita kavya kedar keerthi keshav ketan khalid khushi kiara kiran kirti kishan kishor
  komal kripa krish krishan krishna kriti kuldeep kunal kundan kusum lakhan lakshman lakshmi lalit
  lalita lata lavanya laxmi leela leena lokesh madan madhav madhavi madhu madhuri mahavir mahendra
  mahesh mahima mahmood mala malti mamta maninder manish manisha manjeet manju manjula manmohan
  manohar manoj manorama manpreet mansi maya mayank meena meenakshi meenal meenu meera megha mehak
  mihir milind mithilesh mithun mohammad mohammed mohan mohini mohit mohsin monika monu mridula
  muhammad mukesh mukul mukund mumtaz munna munni murali murugan muskan mustafa myra nadeem
  nafeesa nafisa nagesh naina nalini namita namrata nanak nandini nandita narayan narendra naresh
  narinder naseem nasir nasreen naveen navin navneet navya nawaz nazia neelam neelima neena neeraj
  neeta neetu neha nidhi niharika nikhil nikita nilesh niranjan nirmal nirmala nisha nishant nitin
  nitish nitu nupur nusrat om omprakash padma padmini pallavi pankaj pappu parag paramjeet paresh
  parth parul parvati parveen parvez pawan payal pihu pinki pinky pintu piyush pooja poonam prabha
  prabhakar prabhat prabhu prachi pradeep pragya prakash pramod pranav pranjal prashant pratap
  prateek pratibha pratik pratima praveen pravin preeti prem prerna prithvi priya priyanka puneet
  purnima purushottam pushpa rachna radha radhe radhika rafiq raghav raghu ragini rahim rahul raj
  rajan rajat rajendra rajesh rajeshwari rajinder rajiv rajkumar rajni rajnish raju rakesh rakhi
  ram ramakant raman ramesh ramya ranbir randhir rani ranjan ranjana ranjit ranveer rashid rashmi
  ratan raunak raveena ravi ravindra razia reena rehan rehana rekha renu renuka reshma reyansh
  richa riddhi rinku rishabh rishi rishika ritesh ritika ritu riya rizwan rohan rohini rohit
  roshan roshni ruchi ruchika rudra rukhsana rukmini rupa rupali rupesh saanvi saba sachin sadhna
  sadiq saeed sagar sahil saif sajid sakshi salim salma salman saloni samarth sameer samina sampat
  sana sandeep sandhya sangeeta sanjana sanjay sanjiv sanju sanket santosh sapna sarika sarita
  sarla saroj sarojini satish satya satyam saurabh saurav savita savitri seema seeta selvi senthil
  shabana shabbir shabnam shaheen shahid shahrukh shailesh shailja shakeel shakuntala shalini
  shambhu shamim shankar shanta shanti sharad sharda sharif sharmila shashank shashi shaukat
  shaurya sheela sheetal shefali shekhar shibu shikha shilpa shiv shivam shivani shlok shoaib
  shobha shobhna shraddha shreya shrikant shruti shubha shubham shweta shyam shyamlal siddharth
  siddhi simran sita smita smriti sneha sohan somnath sonal sonali sonam sonia sonu soumya sridhar
  srinivas subhash subodh suchitra sudarshan sudha sudhakar sudhir suhas sujata sukhbir sulochana
  sultan suman sumati sumit sumitra sundar sunil sunita sunny supriya suraj surbhi surekha
  surendra suresh surinder surya sushant sushil sushila sushma swapna swapnil swati tabassum tahir
  tanmay tanuja tanvi tanya tara tarun tejas tina tripti trisha tushar uday ujjwal uma umar umesh
  upendra urmila usha utkarsh vaibhav vaishali vandana varsha varun vasant vasudha vedant veena
  veer venkat vibha vidhi vidya vihaan vijay vijaya vikas vikram vikrant vimal vimla vinay vinayak
  vineet vinita vinod vipin vipul virat virendra vishal vishnu vishwas vivaan vivek wasim yamini
  yash yashoda yashwant yasmin yogesh yogita yusuf yuvraj zafar zahid zainab zakir zeenat zoya
  zubair`;

export const INDIAN_SURNAMES = `abbasi acharya agarwal aggarwal agnihotri agrawal ahluwalia ahmed
  ahuja akhtar alam ambedkar ansari apte arora awasthi azad bagchi bahadur baig bajaj bajpai
  bakshi balakrishnan banerjee bano bansal barman barua basu batra bedi begum bhagwat bhalla
  bhandari bhardwaj bhargava bhasin bhati bhatia bhatnagar bhatt bhattacharya bhosale bisht biswas
  bora bose chadha chakraborty chand chandel chandran chatterjee chatterji chaturvedi chaudhary
  chauhan chavan chawla chhabra chopra choudhary chowdhury das dasgupta deol desai deshmukh
  deshpande devi dewan dhawan dhillon dixit dogra dsouza dubey dutt dutta dwivedi fernandes
  gadkari gaikwad gandhi ganguly garg gehlot ghosh gill goel gokhale goswami gowda goyal grover
  gujral gulati gupta gurjar haider hasan hashmi hazarika hegde hooda hussain iyengar iyer jadhav
  jain jaiswal jaitley jatav jha jindal johri joshi juneja kakkar kalra kamath kamble kapadia
  kapoor karmakar kashyap katiyar kaul kaur kaushal kaushik kelkar khan khandelwal khanna khatoon
  khatri khosla khurana kohli kothari krishnamurthy krishnan kulkarni kulshrestha kumar kumari
  kushwaha lodhi luthra madan mahajan maheshwari majumdar malhotra malik mathur maurya meena mehra
  mehta menon mirza mishra mittal modi mohanty mondal mukherjee munda murthy nadar nagpal naidu
  naik nair nambiar nanda narang narayanan natarajan nath nautiyal nayak negi nehru nigam oberoi
  ojha pal pande pandey pandit pandya pant parashar parekh parihar parikh parmar paswan patel
  pathak patil patnaik patwardhan pawar pillai prajapati prasad purohit qureshi raghavan
  raghuvanshi rahman rai rajan rajput ramachandran rana rane rao rastogi rathi rathod rathore raut
  rawal rawat raza reddy rizvi roy sachdeva saha sahni sahu saini samant sandhu sawant saxena
  sehgal sen sengupta seth sethi shah shaikh sharma shastri sheikh shekhawat shenoy shetty shinde
  shrivastava shukla siddiqui sidhu singh singhal sinha sisodia sodhi solanki soni sood srinivasan
  srivastava subramaniam subramanian suri syed talwar tandon taneja thakkar thakur thapa tiwari
  tomar tripathi trivedi tyagi uniyal upadhyay usmani varma vashisht venkatesan venkatesh verma
  vohra vyas wadhwa wagh walia yadav zaidi`;

/** The ends of names that are written as one word: रामलाल, देवेंद्र. */
export const HINDI_NAME_ENDINGS = `लाल चंद चन्द चंद्र चन्द्र नाथ प्रसाद ेंद्र ेन्द्र ुद्दीन ुल्ला देव दास सिंह बाई कुमार राम कांत
  ानंद ानन्द बेन भाई ेश्वर पाल प्रीत जीत वती वीर विंदर जिंदर किशोर शंकर नारायण मोहन प्रकाश कृष्णन
  स्वामी मूर्ति प्पा म्मा`;

/** The Latin letters as Hindi spells them. */
export const HINDI_INITIALS = 'ए बी सी डी ई एफ जी एच आई जे के एल एम एन ओ पी आर एस टी यू वी वाई';
