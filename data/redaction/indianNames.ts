/** Indian names in Latin letters. Devanagari words are matched to them by sound. */

export const INDIAN_GIVEN_NAMES = `aarav aarti abdul abhay abhijit abhinav abhishek aditi aditya ahmad
  aishwarya ajay ajit akash akbar akhil akhilesh akshay ali alka alok aman amar amir amit amita amitabh
  amol amrita anand ananya anil anita anjali anju ankit ankita ankur anmol anshu anuj anup anupam anupama
  anuradha anurag anushka anwar aparna archana arif arjun arnav arpita arshad arun aruna arvind aryan
  asha ashish ashok ashutosh ashwini asif aslam atal atul avinash ayesha ayush babita babu bablu balram
  bhagat bharti bhaskar bhavna bhim bhupendra bina brijesh chandan chandra chetan chhaya daya deepa
  deepak deepika deepti dev devendra dhruv dilip dinesh disha divya durga ekta faisal farah farhan
  farida fatima firoz gagan ganesh garima gaurav gauri gautam gayatri geeta girish gita gopal govind
  guddu gulshan gurpreet hari harish harpreet harsh hasan hema hemant himanshu imran indira indu irfan
  isha ishaan jagdish jai jaspreet jatin javed jawahar jaya jayant jitendra juhi jyoti kabir kailash
  kajal kalpana kamal kamala kamlesh kanchan kapil karan kareena karim kartik kavita kavya keshav khushi
  kiran kirti kishan kishor komal krishan krishna kuldeep kunal kusum lakshman lakshmi lalit lalita lata
  laxmi leela lokesh madan madhav madhu madhuri mahendra mahesh mahmood mala malti mamta manish manisha
  manju manmohan manohar manoj manpreet mansi maya mayank meena meenakshi meera megha mohammad mohammed
  mohan mohini mohit monika monu muhammad mukesh mukul murali muskan nadeem naina namrata nanak nandini
  narayan narendra naresh nasreen naveen nazia neelam neeraj neetu neha nidhi nikhil nikita nilesh
  nirmal nirmala nisha nitin nitish nitu om omprakash padma pallavi pankaj paresh parul parvati pawan
  payal pinky piyush pooja poonam prabha prachi pradeep prakash pramod pranav prashant pratap pratibha
  pratik praveen preeti prem prerna priya priyanka pushpa rachna radha radhika raghav raghu rahim rahul
  raj rajat rajendra rajesh rajiv rajkumar rajni raju rakesh rakhi ram raman ramesh rani ranjit ranveer
  rashid rashmi ratan ravi ravindra reena rekha renu reshma richa rinku rishabh rishi ritesh ritika ritu
  riya rizwan rohan rohit roshan roshni ruchi rupa rupali sachin sadhna sagar sahil sakshi salim salma
  salman sameer sana sandeep sandhya sangeeta sanjay sanjiv santosh sapna sarita sarla saroj satish
  satya saurabh savita savitri seema shabana shabnam shahid shahrukh shailesh shakuntala shalini shankar
  shanti sharad sharda shashi sheela sheetal shekhar shikha shilpa shiv shivam shivani shobha shraddha
  shreya shruti shubham shweta shyam siddharth simran sita smita sneha sohan sonal sonali sonam sonia
  sonu srinivas subhash sudha sudhir sujata sultan suman sumit sumitra sunil sunita suraj surendra
  suresh surya sushil sushila sushma swati tanvi tanya tara tarun tina tushar uday uma umar umesh urmila
  usha vaibhav vandana varsha varun vasant veena venkat vidya vijay vikas vikram vimal vimla vinay
  vineet vinod vipin virat virendra vishal vishnu vivek yash yogesh yusuf zainab zakir zoya`;

export const INDIAN_SURNAMES = `acharya agarwal aggarwal agrawal ahmed ahuja akhtar alam ansari arora
  awasthi azad bahadur bajaj bajpai banerjee bano bansal basu bedi begum bhandari bhardwaj bhargava
  bhatia bhatnagar bhatt bhattacharya bisht biswas bose chakraborty chand chatterjee chaturvedi chaudhary
  chauhan chavan chawla chopra choudhary das dasgupta desai deshmukh deshpande devi dhawan dhillon dixit
  dubey dutt dutta dwivedi gaikwad gandhi ganguly garg ghosh gill goel goswami gowda goyal gupta hegde
  hussain iyengar iyer jadhav jain jaiswal jha jindal joshi kamath kapoor kashyap kaul kaur
  kaushik khan khanna khatoon khatri khurana kohli kulkarni kumar kumari kushwaha mahajan malhotra
  malik mathur maurya mehra mehta menon mirza mishra mittal modi mohanty mukherjee naidu naik
  nair nanda nath nayak negi nehru nigam ojha pal pande pandey pandit pant parekh parmar paswan patel
  pathak patil patnaik pawar pillai prajapati prasad qureshi rahman rai rajput rana rao rastogi rathi
  rathore rawat reddy roy sahu saini saxena sen sengupta seth sethi shah shaikh sharma shastri sheikh
  shetty shinde shukla siddiqui sidhu singh singhal sinha solanki soni srivastava subramanian suri
  tandon thakur tiwari tomar tripathi trivedi tyagi upadhyay varma verma vyas yadav`;

/** The ends of names that are written as one word: रामलाल, देवेंद्र. */
export const HINDI_NAME_ENDINGS =
  'लाल चंद चन्द चंद्र चन्द्र नाथ प्रसाद ेंद्र ेन्द्र ुद्दीन ुल्ला देव दास सिंह बाई कुमार राम कांत ानंद ानन्द बेन भाई ेश्वर पाल प्रीत जीत वती';

/** The Latin letters as Hindi spells them. */
export const HINDI_INITIALS = 'ए बी सी डी ई एफ जी एच आई जे के एल एम एन ओ पी आर एस टी यू वी वाई';
