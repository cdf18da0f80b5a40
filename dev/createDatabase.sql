-- Creates the development login and its database, unless they exist. Run it in psql as a superuser.
-- CREATEDB lets the server's tests create and drop databases of their own.
SELECT $$CREATE ROLE glowbug LOGIN CREATEDB PASSWORD 'glowbug'$$
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'glowbug') \gexec

SELECT 'CREATE DATABASE glowbug OWNER glowbug'
WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = 'glowbug') \gexec
