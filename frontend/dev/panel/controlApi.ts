import axios from 'axios';

export const controlApi = axios.create({ baseURL: import.meta.env.VITE_CONTROL_URL });
