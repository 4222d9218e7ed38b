export { OpenItemList as default } from '../components/checklists/OpenItemList.js';
